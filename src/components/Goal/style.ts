import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { layout } from '../Common/style';

const MARKER_SIZE = 26;

export const useStyles = themedStyles((colors) => ({
  summary: {
    gap: space.sm,
    marginBottom: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.deep,
  },
  timelineItem: { flexDirection: 'row', gap: space.sm },
  timelineGutter: { alignItems: 'center' },
  timelineMarker: {
    ...layout.centred,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  timelineConnector: { flex: 1, width: space.hair, backgroundColor: colors.primary },
}));

import { themedStyles } from '../../../theme/themedStyles';
import { radius, space } from '../../../theme/tokens';

export const THUMBNAIL_ASPECT = 0.88;

export const useStyles = themedStyles((colors) => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  suitable: { backgroundColor: colors.suitableFill },
  stretch: { backgroundColor: colors.stretchFill },
  challenging: { backgroundColor: colors.challengingFill },

  frame: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  listed: { marginBottom: space.md },
  thumbnail: { width: 88, maxWidth: '28%' },
  rowText: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  tileText: { flexGrow: 1, padding: space.md },
  lastLine: { marginTop: 'auto', paddingTop: space.xs },
  pickerSearch: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));

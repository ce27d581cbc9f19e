import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';

export const useStyles = themedStyles((colors) => ({
  top: { paddingBottom: space.md },
  profile: {
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.deep,
  },
  profileRadar: { width: '32%' },
  tile: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  milestone: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
  },
  summitRow: { gap: space.sm, marginBottom: space.sm },
  summitState: { marginTop: 'auto' },
  summitText: { flexGrow: 1, padding: space.sm, gap: space.hair },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
}));

import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';

export const useStyles = themedStyles((colors) => ({
  picture: { borderRadius: radius.card, overflow: 'hidden' },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  currentDot: { width: space.xl, backgroundColor: colors.accent },
}));

import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';

export const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  heading: { paddingLeft: space.xl, padding: space.md },
  notes: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.lg },
  parchment: { backgroundColor: colors.parchment, overflow: 'hidden' },
  label: {
    paddingHorizontal: space.hair,
    borderRadius: space.xs,
    backgroundColor: `${colors.parchment}D9`,
  },
  margin: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.parchmentGrid,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.soft },
  controls: { justifyContent: 'space-evenly' },
}));

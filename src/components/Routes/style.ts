import { themedStyles } from '../../theme/themedStyles';
import { radius, size, space } from '../../theme/tokens';

export const useStyles = themedStyles((colors) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: {
    marginBottom: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  rowTarget: { flexDirection: 'row', paddingRight: size.touch - space.sm },
  // On Android, gesture-handler passes touches through a view that has no background.
  star: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  facts: { marginTop: space.hair },
  pickedFrame: {
    position: 'absolute',
    inset: 0,
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  mark: {
    alignSelf: 'flex-start',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  summitedMark: { position: 'absolute', left: space.sm, bottom: space.sm },
  barText: { width: '100%' },
}));

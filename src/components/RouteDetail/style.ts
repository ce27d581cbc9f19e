import { themedStyles } from '../../theme/themedStyles';
import { radius, size, space } from '../../theme/tokens';

export const PROFILE_HEIGHT = 130;
export const PICTURE_HEIGHT = 200;
/** Between the back tile and the first card. */
export const PICTURE_IN_VIEW = 84;

export const useStyles = themedStyles((colors) => ({
  picture: { position: 'absolute', top: 0, left: 0, right: 0 },
  topBar: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  summary: { marginTop: PICTURE_IN_VIEW },
  star: { position: 'absolute', top: space.sm, right: space.sm },
  heading: { paddingRight: size.touch - space.md },
  need: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    width: 3,
    marginLeft: -1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  barsFooter: { marginBottom: -space.md },
  profile: { height: PROFILE_HEIGHT },
}));

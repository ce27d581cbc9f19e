import { themedStyles } from '../../../theme/themedStyles';
import { radius, space } from '../../../theme/tokens';

export const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  atBottom: { justifyContent: 'flex-end' },
  atCentre: { justifyContent: 'center', padding: space.lg },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tallSheet: { flex: 1, backgroundColor: colors.background },
  sheetHeader: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  sheetContent: { paddingHorizontal: space.lg, paddingBottom: space.xl, gap: space.md },
  dialog: { flexGrow: 0, backgroundColor: colors.card, borderRadius: radius.sheet },
  dialogContent: { padding: space.xl, gap: space.md },
  actions: { rowGap: space.sm, marginTop: space.xs },
  toastHost: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toastLane: { alignSelf: 'stretch', paddingHorizontal: space.lg, pointerEvents: 'none' },
  toast: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.text },
}));

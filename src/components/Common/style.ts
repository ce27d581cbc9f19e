import { StyleSheet } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import {
  DISPLAY_FONT,
  displayType,
  PRESSED_OPACITY,
  radius,
  size,
  space,
  textType,
} from '../../theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  leading: { alignSelf: 'flex-start' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
});

export const typography = StyleSheet.create({
  ...displayType,
  ...textType,
  display: { fontFamily: DISPLAY_FONT },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});

const square = (side: number) => ({ width: side, height: side, ...layout.centred });

export const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { ...layout.list, gap: space.md, flexGrow: 1 },
  header: {
    ...layout.row,
    gap: space.md,
    minHeight: size.tile + space.lg + space.md,
    paddingTop: space.lg,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.card,
  },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.xl,
    gap: space.md,
  },
  section: { alignItems: 'baseline', marginTop: space.xs },
  divider: { height: 1, backgroundColor: colors.border },
  track: { height: size.bar, borderRadius: radius.pill, backgroundColor: colors.track },
  note: { alignItems: 'flex-start' },
  empty: { paddingTop: space.xxl },
  emblem: {
    ...square(64),
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },

  button: {
    ...layout.row,
    ...layout.centred,
    gap: space.sm,
    minHeight: size.tile,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary, paddingHorizontal: space.lg },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.challengingFill },
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.none,
    gap: space.xs,
  },
  tile: { ...square(size.tile), borderRadius: radius.card, backgroundColor: colors.deep },
  bareIcon: square(size.touch),
}));

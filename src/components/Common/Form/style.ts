import { themedStyles } from '../../../theme/themedStyles';
import { radius, size, space, textType } from '../../../theme/tokens';
import { layout } from '../style';

export const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.tile,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  faulty: { borderColor: colors.challenging },
  input: { fontSize: textType.body.fontSize, color: colors.text, minWidth: 0 },
  multiline: { minHeight: size.tile * 2, textAlignVertical: 'top' },
  search: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.card },
  searchInput: { flex: 1, minHeight: size.touch },

  // The pill is slimmer than a thumb, so the target around it is larger.
  chipTarget: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    ...layout.row,
    ...layout.centred,
    gap: space.xs,
    minHeight: size.touch - space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.track,
  },
  chipOnPage: { backgroundColor: colors.card },
  chosen: { backgroundColor: colors.primary },

  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.hair,
    borderRadius: radius.control + space.hair,
    backgroundColor: colors.track,
  },
  segment: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  toggle: { ...layout.row, gap: space.md, minHeight: size.touch },
}));

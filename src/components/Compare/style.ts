import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { layout } from '../Common/style';

export const useStyles = themedStyles((colors) => ({
  columns: { alignItems: 'stretch' },
  column: { flex: 1, minWidth: 0 },
  swap: { marginLeft: 'auto' },
  emptyColumn: {
    ...layout.centred,
    gap: space.sm,
    minHeight: 170,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  table: { gap: space.sm, paddingVertical: space.md },
  cell: { flex: 1, justifyContent: 'center' },
}));

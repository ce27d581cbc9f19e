import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { layout } from '../Common/style';

export const styles = StyleSheet.create({
  menu: { paddingVertical: space.xs, gap: space.none },
  item: {
    ...layout.row,
    gap: space.md,
    minHeight: size.tile + space.sm,
    paddingVertical: space.sm,
  },
});

import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';
import { layout } from '../Common/style';

export const styles = StyleSheet.create({
  radar: { flexGrow: 1, flexBasis: 120, maxWidth: 190 },
  axes: { flexGrow: 1, maxWidth: '100%' },
  axis: { ...layout.row, ...layout.spread, minHeight: size.touch },
  suggestion: { width: 224 },
});

import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';

export const styles = StyleSheet.create({
  radar: { flexGrow: 1, flexBasis: 120, maxWidth: 190 },
  axes: { flexGrow: 1, maxWidth: '100%' },
  axis: { minHeight: size.touch },
  suggestion: { width: 224 },
});

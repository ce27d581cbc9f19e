import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';

export const styles = StyleSheet.create({
  listItem: { marginBottom: space.md },
  counts: { rowGap: space.sm },
  row: { marginBottom: space.md, padding: space.lg, gap: space.sm },
  editButton: { position: 'absolute', top: space.xs, right: space.xs },
  besideEditButton: { paddingRight: size.touch - space.md },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Row } from './Layout';

/** Lays out four `children` in one row, or in two rows of two if they do not fit. */
export function StatGrid({ children }: { children: ReactNode }) {
  const stats = Children.toArray(children).map((stat, index) => (
    <View key={index} style={styles.cell}>
      {stat}
    </View>
  ));
  return (
    <Row wrap gap="sm" style={styles.grid}>
      <Row wrap gap="sm" style={styles.pair}>
        {stats.slice(0, 2)}
      </Row>
      <Row wrap gap="sm" style={styles.pair}>
        {stats.slice(2)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.md },
  cell: { flexGrow: 1 },
  pair: { flexGrow: 1, rowGap: space.md, maxWidth: '100%' },
});

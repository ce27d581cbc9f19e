import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { Axis } from '../../services/axes';
import { formatPoints } from '../../services/points';
import { Text } from '../Common/Text';
import { styles } from './style';

export function AxisValue({ axis, value }: { axis: Axis; value: number }) {
  const { t } = useWords();
  return (
    <View style={styles.axis}>
      <Text variant="small" bold tone={axis}>
        {t(`terms.axis.${axis}`)}
      </Text>
      <Text testID={`home-${axis}`} variant="number">
        {formatPoints(value)}
      </Text>
    </View>
  );
}

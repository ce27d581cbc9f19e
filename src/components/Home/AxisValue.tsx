import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { Axis } from '../../services/axes';
import { formatPoints } from '../../services/points';
import { size } from '../../theme/tokens';
import { AXIS_MARK } from '../Common/Drawing/geometry';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { styles } from './style';

export function AxisValue({ axis, value }: { axis: Axis; value: number }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const axisName = t(`terms.axis.${axis}`);

  return (
    <Touchable
      aria-label={t('home.explain', { axis: axisName, value: formatPoints(value) })}
      onPress={() => navigation.navigate('Explanation', { axis })}
      style={styles.axis}
    >
      <View>
        <Text variant="small" bold tone={axis}>{`${AXIS_MARK[axis]} ${axisName}`}</Text>
        <Text testID={`home-${axis}`} variant="number">
          {formatPoints(value)}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="outline" size={size.smallIcon} />
    </Touchable>
  );
}

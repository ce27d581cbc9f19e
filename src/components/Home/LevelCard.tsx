import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { titleOf } from '../../services/title';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import { Radar } from '../Common/Drawing/Radar';
import { IconButton } from '../Common/IconButton';
import { Card, Row } from '../Common/Layout';
import { SoftText, Text } from '../Common/Text';
import { layout } from '../Common/style';
import { AxisValue } from './AxisValue';
import { GrowthHint } from './GrowthHint';
import { styles } from './style';

export function LevelCard() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const growth = useAppSelector(selectGrowth);
  const { current, snapshots } = growth;

  return (
    <Card>
      <Row>
        <View style={layout.fill}>
          <SoftText>{t('terms.hikingLevel')}</SoftText>
          <Text testID="home-level" variant="hero">
            {format.level(current.level)}
          </Text>
          <Text testID="home-title" variant="name">
            {t(`terms.title.${titleOf(snapshots.at(-1))}`)}
          </Text>
        </View>
        <IconButton
          tile
          testID="share-profile"
          icon="share-social"
          label={t('home.shareCard')}
          onPress={() => navigation.navigate('CardPreview', {})}
        />
      </Row>
      <Row wrap gap="xl">
        <Radar values={current} style={styles.radar} />
        <View style={styles.axes}>
          {AXES.map((axis) => (
            <AxisValue key={axis} axis={axis} value={current[axis]} />
          ))}
        </View>
      </Row>
      <GrowthHint growth={growth} />
    </Card>
  );
}

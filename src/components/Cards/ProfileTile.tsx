import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { formatPoints } from '../../services/points';
import { titleOf } from '../../services/title';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import { Radar } from '../Common/Drawing/Radar';
import { Row } from '../Common/Layout';
import { Stat } from '../Common/Stat';
import { SoftText, Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { layout } from '../Common/style';
import { useStyles } from './style';

export function ProfileTile() {
  const { t, format } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const { current, snapshots } = useAppSelector(selectGrowth);

  return (
    <Touchable
      testID="card-profile"
      aria-label={t('cards.profile')}
      onPress={() => navigation.navigate('CardPreview', {})}
      style={styles.profile}
    >
      <Row>
        <View style={layout.fill}>
          <Text variant="hero" tone="mint">
            {format.level(current.level)}
          </Text>
          <Text variant="name" tone="onDeep">
            {t(`terms.title.${titleOf(snapshots.at(-1))}`)}
          </Text>
        </View>
        <Radar onDeep values={current} style={styles.profileRadar} />
      </Row>
      <Row wrap gap="xl">
        {AXES.map((axis) => (
          <Stat
            key={axis}
            variant="number"
            tone="onDeep"
            value={formatPoints(current[axis])}
            label={t(`terms.axis.${axis}`)}
          />
        ))}
      </Row>
      <SoftText tone="softOnDeep">{t('cards.pointer')}</SoftText>
    </Touchable>
  );
}

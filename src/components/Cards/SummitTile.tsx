import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { FirstSummit } from '../../services/achievements';
import { getRoute } from '../../services/catalogue';
import { Ridge } from '../Common/Drawing/Ridge';
import { SoftText, Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

export const SummitTile = memo(function SummitTile({
  id,
  routeId,
  achievedOn,
  width,
}: FirstSummit & { width: number }) {
  const { t, format, language } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = getRoute(routeId);

  return (
    <Touchable
      testID={`card-${id}`}
      onPress={() => navigation.navigate('CardPreview', { cardId: id })}
      style={[styles.tile, { width }]}
    >
      <Ridge route={route} aspect={1.35} isLocked={!achievedOn} />
      <View style={styles.summitText}>
        <Text variant="tag" tone={achievedOn ? 'text' : 'soft'}>
          {route.mountain[language]}
        </Text>
        <SoftText variant="caption">{route.course[language]}</SoftText>
        <SoftText
          variant="caption"
          bold
          tone={achievedOn ? 'accent' : 'soft'}
          style={styles.summitState}
        >
          {achievedOn ? format.date(achievedOn) : t('cards.summitIt')}
        </SoftText>
      </View>
    </Touchable>
  );
});

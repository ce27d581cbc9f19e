import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { selectSuggestions } from '../../store/selectors';
import { Button } from '../Common/Button';
import { Card } from '../Common/Layout';
import { RouteTile } from '../Common/Route/RouteTile';
import { SectionTitle } from '../Common/SectionTitle';
import { Shelf } from '../Common/Shelf';
import { SoftText, Text } from '../Common/Text';
import { styles } from './style';

export function Suggestions() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const routes = useAppSelector(selectSuggestions);

  return (
    <>
      <SectionTitle title={t('home.nextForYou')} />
      {routes.length ? (
        <Shelf
          gap="md"
          data={routes}
          renderItem={({ item: route }) => (
            <RouteTile
              testID={`suggestion-${route.id}`}
              route={route}
              onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
              style={styles.suggestion}
            >
              <SoftText>
                {dotted(format.level(route.routeLv), format.duration(route.estTimeMin))}
              </SoftText>
            </RouteTile>
          )}
        />
      ) : (
        <Card>
          <Text tone="soft">{t('home.noSuggestions')}</Text>
          <Button
            kind="outline"
            label={t('home.browseRoutes')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Routes' })}
          />
        </Card>
      )}
    </>
  );
}

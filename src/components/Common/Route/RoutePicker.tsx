import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { ROUTES } from '../../../services/catalogue';
import type { Route } from '../../../services/route';
import { searchRoutes } from '../../../services/search';
import { useAppSelector } from '../../../store/hooks';
import { selectRecentRoutes } from '../../../store/selectors';
import { Deferred } from '../Deferred';
import { EmptyState } from '../EmptyState';
import { SearchBox } from '../Form/SearchBox';
import { List } from '../List';
import { Sheet } from '../Overlay/Sheet';
import { RouteRow } from './RouteRow';
import { useStyles } from './style';

interface Props {
  exceptId?: string;
  onPick(route: Route): void;
  onClose(): void;
}

export function RoutePicker({ exceptId, onPick, onClose }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const recent = useAppSelector(selectRecentRoutes);
  const [query, setQuery] = useState('');
  const offered = [...new Set([...recent, ...ROUTES])].filter(({ id }) => id !== exceptId);

  function pick(route: Route) {
    onClose();
    onPick(route);
  }

  return (
    <Sheet tall title={t('routes.choose')} onClose={onClose}>
      <View style={styles.pickerSearch}>
        <SearchBox testID="picker-search" query={query} onChange={setQuery} />
      </View>
      <Deferred>
        <List
          data={searchRoutes(offered, query)}
          renderItem={({ item: route }) => (
            <RouteRow
              listed
              testID={`pick-${route.id}`}
              route={route}
              overline={t(
                recent.includes(route) ? 'routes.recent' : `terms.region.${route.region}`,
              )}
              onPress={() => pick(route)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('routes.noMatch')}
              body={t('routes.tryAnotherName')}
            />
          }
        />
      </Deferred>
    </Sheet>
  );
}

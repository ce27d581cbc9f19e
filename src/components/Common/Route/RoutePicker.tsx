import { memo, useDeferredValue, useState } from 'react';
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

const SearchResults = memo(function SearchResults({
  query,
  exceptId,
  onPick,
  onClose,
}: Props & { query: string }) {
  const { t } = useWords();
  const recentRoutes = useAppSelector(selectRecentRoutes);
  const routes = [...new Set([...recentRoutes, ...ROUTES])].filter(({ id }) => id !== exceptId);

  function pickRoute(route: Route) {
    onClose();
    onPick(route);
  }

  return (
    <List
      data={searchRoutes(routes, query)}
      renderItem={({ item: route }) => (
        <RouteRow
          listed
          testID={`pick-${route.id}`}
          route={route}
          overline={t(
            recentRoutes.includes(route) ? 'routes.recent' : `terms.region.${route.region}`,
          )}
          onPress={() => pickRoute(route)}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('routes.noMatch')} body={t('routes.tryAnotherName')} />
      }
    />
  );
});

export function RoutePicker(props: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Sheet tall title={t('routes.choose')} onClose={props.onClose}>
      <View style={styles.pickerSearch}>
        <SearchBox testID="picker-search" query={query} onChange={setQuery} />
      </View>
      <Deferred>
        <SearchResults {...props} query={deferredQuery} />
      </Deferred>
    </Sheet>
  );
}

import { memo, useDeferredValue } from 'react';
import type { ListRenderItem } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { isFiltering, NO_FILTERS } from '../../services/routeList';
import { searchRoutes } from '../../services/search';
import { changeFilters } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectFilters, selectListedRoutes } from '../../store/selectors';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Row } from '../Common/Layout';
import { List } from '../Common/List';
import { LiveRegion } from '../Common/LiveRegion';
import { SoftText } from '../Common/Text';
import { layout } from '../Common/style';
import { useSave } from '../Common/useSave';
import { StartComparing } from './CompareBar';
import { FilterChips } from './FilterChips';
import { RouteListRow } from './RouteListRow';
import { SortMenu } from './SortMenu';

const renderRow: ListRenderItem<Route> = ({ item }) => <RouteListRow route={item} />;

// Rows hold no state, and index keys let a sort or a search update them instead of remounting.
const getRowKey = (_: Route, index: number) => String(index);

interface Props {
  query: string;
  onQueryChange(query: string): void;
}

export const RouteList = memo(function RouteList({ query, onQueryChange }: Props) {
  const { t } = useWords();
  const save = useSave();
  const listedRoutes = useDeferredValue(useAppSelector(selectListedRoutes, shallowEqual));
  const routes = searchRoutes(listedRoutes, query);
  const hasFilters = useAppSelector((state) => isFiltering(selectFilters(state)));

  async function clearFilters() {
    if (await save(changeFilters(() => NO_FILTERS))) onQueryChange('');
  }

  return (
    <List
      testID="route-list"
      data={routes}
      windowSize={3}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <FilterChips />
          <Row wrap spread>
            <Row wrap gap="md" style={layout.shrink}>
              <LiveRegion>
                <SoftText>{t('routes.count', { count: routes.length })}</SoftText>
              </LiveRegion>
              {hasFilters && routes.length > 0 && (
                <Button kind="link" label={t('routes.clearFilters')} onPress={clearFilters} />
              )}
            </Row>
            <Row wrap gap="md" style={layout.shrink}>
              <StartComparing />
              <SortMenu />
            </Row>
          </Row>
        </>
      }
      ListEmptyComponent={
        <EmptyState icon="trail-sign" title={t('routes.noMatch')} body={t('routes.noMatchHelp')}>
          <Button label={t('routes.clearFilters')} onPress={clearFilters} />
        </EmptyState>
      }
    />
  );
});

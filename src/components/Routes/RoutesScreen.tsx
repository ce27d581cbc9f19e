import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { SearchBox } from '../Common/Form/SearchBox';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { CompareBar } from './CompareBar';
import { RouteList } from './RouteList';
import { useStyles } from './style';

export function RoutesScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  return (
    <Page>
      <Header title={t('common.tab.Routes')} />
      <View style={styles.search}>
        <SearchBox testID="route-search" query={query} onChange={setQuery} />
      </View>
      <RouteList query={useDeferredValue(query)} onQueryChange={setQuery} />
      <CompareBar />
    </Page>
  );
}

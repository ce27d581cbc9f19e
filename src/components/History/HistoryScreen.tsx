import { useDeferredValue, useEffect, useRef } from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { LogbookEntry, YearTotals } from '../../services/logbook';
import { useAppSelector } from '../../store/hooks';
import { selectLastChange } from '../../store/lastChangeSlice';
import { selectGrowth, selectLogbook, selectUnreadableCount } from '../../store/selectors';
import { EmptyState } from '../Common/EmptyState';
import { Header } from '../Common/Header';
import { Stack } from '../Common/Layout';
import { List } from '../Common/List';
import { Note } from '../Common/Note';
import { Page } from '../Common/Page';
import { ImportButton } from '../Import/ImportButton';
import { LogHikeButton, LogHikeTile } from '../LogHike/LogHikeButtons';
import { GrowthCard } from './GrowthCard';
import { HikeRow } from './HikeRow';
import { WhatChanged } from './WhatChanged';
import { YearHeading } from './YearHeading';
import { hasSnapshots } from './chartLayout';
import { useStyles } from './style';

type Line = YearTotals | LogbookEntry;

const keyOf = (line: Line) => ('year' in line ? `year ${line.year}` : line.hike.id);
const renderLine: ListRenderItem<Line> = ({ item }) =>
  'year' in item ? <YearHeading {...item} /> : <HikeRow {...item} />;

export function HistoryScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const list = useRef<FlatList<Line>>(null);
  // After a save, the summary of the change is painted before the chart and the list.
  const logbook = useDeferredValue(useAppSelector(selectLogbook));
  const { snapshots } = useDeferredValue(useAppSelector(selectGrowth));
  const change = useAppSelector(selectLastChange);
  const unreadableCount = useAppSelector(selectUnreadableCount);

  useEffect(() => {
    if (change) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [change]);

  return (
    <Page>
      <Header title={t('common.tab.History')}>
        <LogHikeTile />
      </Header>
      <List
        ref={list}
        testID="history-list"
        data={logbook}
        keyExtractor={keyOf}
        renderItem={renderLine}
        initialNumToRender={3}
        ListHeaderComponent={
          <Stack style={styles.top}>
            {change && <WhatChanged change={change} />}
            {hasSnapshots(snapshots) && <GrowthCard snapshots={snapshots} />}
            {unreadableCount > 0 && (
              <Note>{t('history.unreadable', { count: unreadableCount })}</Note>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon="analytics"
            title={t('history.emptyTitle')}
            body={t('history.emptyBody')}
          >
            <LogHikeButton />
            <ImportButton />
          </EmptyState>
        }
      />
    </Page>
  );
}

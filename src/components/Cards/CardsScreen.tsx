import { useWindowDimensions } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { selectFirstSummitCards, selectGrowth, selectMilestones } from '../../store/selectors';
import { space } from '../../theme/tokens';
import { Header } from '../Common/Header';
import { Stack } from '../Common/Layout';
import { List } from '../Common/List';
import { Page } from '../Common/Page';
import { SectionTitle } from '../Common/SectionTitle';
import { Shelf } from '../Common/Shelf';
import { MilestoneTile } from './MilestoneTile';
import { ProfileTile } from './ProfileTile';
import { SummitTile } from './SummitTile';
import { useStyles } from './style';

const NARROWEST_TILE = 115;

export function CardsScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const milestones = useAppSelector(selectMilestones);
  const summits = useAppSelector(selectFirstSummitCards);
  const summited = useAppSelector((state) => selectGrowth(state).firstSummits.size);

  const room = width - 2 * space.lg + space.sm;
  const columns = Math.max(2, Math.floor(room / (NARROWEST_TILE * fontScale)));

  return (
    <Page>
      <Header title={t('common.tab.Cards')} />
      <List
        key={columns}
        testID="card-list"
        numColumns={columns}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        columnWrapperStyle={styles.summitRow}
        data={summits}
        renderItem={({ item }) => <SummitTile {...item} width={room / columns - space.sm} />}
        ListHeaderComponent={
          <Stack style={styles.top}>
            <ProfileTile />
            <SectionTitle title={t('cards.milestones')} />
            <Shelf
              data={milestones}
              renderItem={({ item }) => <MilestoneTile {...item} summited={summited} />}
            />
            <SectionTitle
              title={t('cards.firstSummits')}
              count={t('cards.progress', { earned: summited, all: summits.length })}
            />
          </Stack>
        }
      />
    </Page>
  );
}

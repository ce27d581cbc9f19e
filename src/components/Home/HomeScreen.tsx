import { useWords } from '../../i18n/useWords';
import { Body } from '../Common/Body';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { LogHikeTile } from '../LogHike/LogHikeButtons';
import { LevelCard } from './LevelCard';
import { Suggestions } from './Suggestions';

export function HomeScreen() {
  const { t } = useWords();
  return (
    <Page>
      <Header title={t('common.tab.Home')}>
        <LogHikeTile />
      </Header>
      <Body>
        <LevelCard />
        <Suggestions />
      </Body>
    </Page>
  );
}

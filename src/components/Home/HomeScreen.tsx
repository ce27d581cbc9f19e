import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { selectGoal } from '../../store/selectors';
import { Body } from '../Common/Body';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { LogHikeTile } from '../LogHike/LogHikeButtons';
import { GoalCard } from './GoalCard';
import { LevelCard } from './LevelCard';
import { Suggestions } from './Suggestions';

export function HomeScreen() {
  const { t } = useWords();
  const goal = useAppSelector(selectGoal);
  return (
    <Page>
      <Header title={t('common.tab.Home')}>
        <LogHikeTile />
      </Header>
      <Body>
        <LevelCard />
        {goal && <GoalCard goal={goal} />}
        <Suggestions />
      </Body>
    </Page>
  );
}

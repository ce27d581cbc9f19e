import { useWords } from '../../i18n/useWords';
import { getRoute } from '../../services/catalogue';
import { selectPicks } from '../../store/compareSlice';
import { useAppSelector } from '../../store/hooks';
import { Body } from '../Common/Body';
import { Header } from '../Common/Header';
import { Row } from '../Common/Layout';
import { Note } from '../Common/Note';
import { Page } from '../Common/Page';
import { ColumnHead } from './ColumnHead';
import { CompareTable } from './CompareTable';
import { useStyles } from './style';

export function CompareScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const [first, second] = useAppSelector(selectPicks).map(getRoute);

  return (
    <Page>
      <Header back title={t('compare.title')} />
      <Body>
        <Row gap="md" style={styles.columns}>
          <ColumnHead column={0} route={first} other={second} />
          <ColumnHead column={1} route={second} other={first} />
        </Row>
        {first && second && <CompareTable routes={[first, second]} />}
        <Note icon="warning-outline">{t('common.safety.guide')}</Note>
      </Body>
    </Page>
  );
}

import { memo, useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { announceOnIos } from '../../providers/toast';
import type { IsoDate } from '../../services/dates';
import type { Snapshot } from '../../services/growth';
import { IconButton } from '../Common/IconButton';
import { Card, Row, Stack } from '../Common/Layout';
import { LiveRegion } from '../Common/LiveRegion';
import { SoftText } from '../Common/Text';
import { StandingStats } from '../Common/Values/StandingStats';
import { valuesInWords } from '../Common/Values/valuesInWords';
import { layout } from '../Common/style';
import { GrowthChart } from './GrowthChart';
import { latestOf, type Snapshots } from './chartLayout';
import { useStyles } from './style';

export const GrowthCard = memo(function GrowthCard({ snapshots }: { snapshots: Snapshots }) {
  const { t, format } = useWords();
  const styles = useStyles();
  // A choice holds for the history that it was made in. After a change, the latest date shows.
  const [choice, setChoice] = useState<{ date: IsoDate; among: Snapshots }>();
  const shown =
    (choice?.among === snapshots && snapshots.find(({ date }) => date === choice.date)) ||
    latestOf(snapshots);
  const place = snapshots.indexOf(shown);
  const choose = (date: IsoDate) => setChoice({ date, among: snapshots });

  const stepTo = (day: Snapshot | undefined) => ({
    disabled: !day,
    onPress() {
      if (!day) return;
      choose(day.date);
      announceOnIos(
        `${format.date(day.date)}, ${format.level(day.level)}, ${valuesInWords(t, day)}`,
      );
    },
  });

  return (
    <Card>
      <LiveRegion testID="chart-values">
        <Stack>
          <Row gap="none" style={styles.dateLine}>
            <SoftText style={layout.fill}>{format.date(shown.date)}</SoftText>
            <IconButton
              icon="chevron-back"
              label={t('history.earlier')}
              {...stepTo(snapshots[place - 1])}
            />
            <IconButton
              icon="chevron-forward"
              label={t('history.later')}
              {...stepTo(snapshots[place + 1])}
            />
          </Row>
          <StandingStats standing={shown} />
        </Stack>
      </LiveRegion>
      <GrowthChart snapshots={snapshots} shown={shown} onChoose={choose} />
    </Card>
  );
});

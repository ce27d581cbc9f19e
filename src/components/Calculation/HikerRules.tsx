import { useWords } from '../../i18n/useWords';
import { BONUS_CAP, TOP_HIKES } from '../../services/experience';
import { FIRST_LEVEL, POINTS_PER_LEVEL, TOP_LEVEL } from '../../services/level';
import { factorOf, SCORE_CAP } from '../../services/score';
import { workedExample } from '../../services/workedExample';
import { Card } from '../Common/Layout';
import { CardTitle, Text } from '../Common/Text';
import { StandingStats } from '../Common/Values/StandingStats';
import { valuesInWords } from '../Common/Values/valuesInWords';

export function HikerRules() {
  const { t, language } = useWords();
  const { first, second } = workedExample();
  return (
    <>
      <Card>
        <CardTitle>{t('calculation.yourValues')}</CardTitle>
        <Text>
          {t('calculation.score', {
            retreat: factorOf('retreat'),
            snow: factorOf('snow'),
            overnight: factorOf('overnight'),
            cap: SCORE_CAP,
          })}
        </Text>
        <Text>{t('calculation.axis', { top: TOP_HIKES, bonus: BONUS_CAP })}</Text>
        <Text>
          {t('calculation.level', { first: FIRST_LEVEL, step: POINTS_PER_LEVEL, top: TOP_LEVEL })}
        </Text>
      </Card>
      <Card>
        <CardTitle>{t('calculation.example')}</CardTitle>
        <Text>{t('calculation.exampleFirst', { name: first.route.mountain[language] })}</Text>
        <StandingStats standing={first.standing} />
        <Text>
          {t('calculation.exampleSecond', {
            name: second.route.mountain[language],
            scores: valuesInWords(t, second.scores),
          })}
        </Text>
        <StandingStats standing={second.standing} />
      </Card>
    </>
  );
}

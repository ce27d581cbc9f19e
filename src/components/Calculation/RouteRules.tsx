import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import {
  ALTITUDE_RULE,
  needsOf,
  REQUIREMENT_STEP,
  ROUTE_CONSTANT,
  routeConstantOf,
  TECHNIQUE_RULE,
} from '../../services/requirements';
import { GRADES } from '../../services/route';
import { workedExample } from '../../services/workedExample';
import { Card } from '../Common/Layout';
import { Note } from '../Common/Note';
import { CardTitle, Text } from '../Common/Text';
import { valuesInWords } from '../Common/Values/valuesInWords';

export function RouteRules() {
  const { t, format, language } = useWords();
  const { route } = workedExample().first;
  return (
    <>
      <Card>
        <CardTitle>{t('calculation.requirements')}</CardTitle>
        {AXES.map((axis) => (
          <View key={axis}>
            <Text bold tone={axis}>
              {t(`terms.axis.${axis}`)}
            </Text>
            <Text>
              {t(`calculation.requirement.${axis}`, {
                ...ROUTE_CONSTANT,
                ...TECHNIQUE_RULE,
                ...ALTITUDE_RULE,
              })}
            </Text>
          </View>
        ))}
        <Text>{t('calculation.rounding', { step: REQUIREMENT_STEP })}</Text>
        <Note>
          {t('calculation.routeExample', {
            name: route.mountain[language],
            constant: format.number(routeConstantOf(route)),
            grade: route.grade,
            steepest: format.metres(route.steepestKmM),
            top: format.metres(route.maxAltitudeM),
            needs: valuesInWords(t, needsOf(route)),
          })}
        </Note>
      </Card>
      <Card>
        <CardTitle>{t('calculation.grades')}</CardTitle>
        {GRADES.map((grade) => (
          <View key={grade}>
            <Text bold>{t('terms.grade', { grade })}</Text>
            <Text>{t(`terms.gradeMeaning.${grade}`)}</Text>
          </View>
        ))}
        <Note icon="snow">{t('detail.gradeAssumes')}</Note>
      </Card>
    </>
  );
}

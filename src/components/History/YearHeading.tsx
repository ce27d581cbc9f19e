import { memo } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import type { YearTotals } from '../../services/logbook';
import { SectionTitle } from '../Common/SectionTitle';
import { SoftText } from '../Common/Text';
import { useStyles } from './style';

export const YearHeading = memo(function YearHeading({
  year,
  hikes,
  summits,
  distanceKm,
  ascentM,
}: YearTotals) {
  const { t, format } = useWords();
  return (
    <View style={useStyles().year}>
      <SectionTitle title={`${year}`} count={t('terms.hikes', { count: hikes })} />
      <SoftText>
        {dotted(
          t('history.summits', { count: summits }),
          format.km(distanceKm),
          t('history.ascent', { metres: format.metres(ascentM) }),
        )}
      </SoftText>
    </View>
  );
});

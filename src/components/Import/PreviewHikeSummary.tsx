import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { ROUTES_BY_ID } from '../../services/catalogue';
import type { PreviewHike } from '../../services/transfer/preview';
import { RouteName } from '../Common/Route/RouteName';
import { SoftText, Text } from '../Common/Text';
import { hikeInWords } from '../History/hikeInWords';
import { styles } from './style';

export function PreviewHikeSummary({ hike }: { hike: PreviewHike }) {
  const { t, format } = useWords();
  const { details, defaults, rowNumber, routeText } = hike;

  const source = dotted(
    hike.fileName,
    rowNumber !== undefined &&
      t(hike.format === 'backup' ? 'transfer.record' : 'transfer.row', { row: rowNumber }),
    details.routeId && routeText && t('transfer.quoted', { text: routeText }),
  );
  const providedDetails = Object.fromEntries(
    Object.entries(details).filter(([field]) => !(field in defaults)),
  );
  const defaultsText = dotted(
    hikeInWords(t, defaults),
    defaults.snow === false && t('transfer.noSnow'),
  );
  const hasRoute = details.routeId !== '' || hike.candidateRouteIds.length > 0;

  return (
    <View>
      <View style={styles.besideEditButton}>
        <SoftText variant="caption" numberOfLines={2}>
          {source}
        </SoftText>
        {details.routeId ? (
          <RouteName route={ROUTES_BY_ID.get(details.routeId)} />
        ) : (
          <Text variant="name" numberOfLines={2}>
            {routeText ?? t(hasRoute ? 'routes.choose' : 'transfer.group.noMatch')}
          </Text>
        )}
      </View>
      <Text variant="small">
        {dotted(
          details.date && format.date(details.date),
          hasRoute && hikeInWords(t, providedDetails),
        )}
      </Text>
      {details.note !== '' && <SoftText numberOfLines={1}>{details.note}</SoftText>}
      {hasRoute && !hike.isExactDuplicate && defaultsText !== '' && (
        <SoftText variant="caption">{t('transfer.defaults', { values: defaultsText })}</SoftText>
      )}
    </View>
  );
}

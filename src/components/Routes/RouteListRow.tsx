import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import {
  pickingChanged,
  pickToggled,
  selectIsPicking,
  selectPicks,
} from '../../store/compareSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectGrowth, selectSort } from '../../store/selectors';
import { Icon } from '../Common/Icon';
import { Row } from '../Common/Layout';
import { RouteFit } from '../Common/Route/Badges';
import { FavoriteStar } from '../Common/Route/FavoriteStar';
import { RouteRowFace } from '../Common/Route/RouteRow';
import { SoftText } from '../Common/Text';
import { layout } from '../Common/style';
import { useStyles } from './style';

export const RouteListRow = memo(function RouteListRow({ route }: { route: Route }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const store = useAppStore();
  const isPicked = useAppSelector((state) => selectPicks(state).includes(route.id));
  const isSummited = useAppSelector((state) => selectGrowth(state).firstSummits.has(route.id));

  function pick() {
    store.dispatch(pickingChanged(true));
    store.dispatch(pickToggled(route.id));
  }

  function press() {
    if (selectIsPicking(store.getState())) pick();
    else navigation.navigate('RouteDetail', { routeId: route.id });
  }

  return (
    <View testID={`route-row-${route.id}`} style={styles.row}>
      <Pressable
        role="button"
        onPress={press}
        onLongPress={pick}
        // TalkBack doesn't always reach this Pressable's own gestures.
        accessibilityActions={[
          { name: 'activate' },
          { name: 'longpress', label: t('compare.add') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? press() : pick()
        }
        style={({ pressed }) => [styles.rowTarget, pressed && layout.pressed]}
      >
        <RouteRowFace
          route={route}
          overline={dotted(t(`terms.region.${route.region}`), format.level(route.routeLv))}
        >
          <Row wrap style={styles.facts}>
            <RouteFit route={route} />
            <SoftText>
              {dotted(format.km(route.distanceKm), format.duration(route.estTimeMin))}
            </SoftText>
            <SortedMeasure route={route} />
          </Row>
        </RouteRowFace>
        {isSummited && (
          <View
            role="img"
            aria-label={t('routes.summited')}
            style={[styles.mark, styles.summitedMark]}
          >
            <Icon name="flag" tone="accent" size={14} />
          </View>
        )}
        {isPicked && (
          <View role="img" aria-label={t('compare.picked')} style={styles.pickedFrame}>
            <View style={styles.mark}>
              <Icon name="checkmark" tone="accent" size={16} />
            </View>
          </View>
        )}
      </Pressable>
      <FavoriteStar route={route} style={styles.star} />
    </View>
  );
});

/** A row shows what the list is sorted by, even where that isn't among its usual figures. */
function SortedMeasure({ route }: { route: Route }) {
  const { t, format } = useWords();
  const { key } = useAppSelector(selectSort);
  if (key !== 'ascentM' && key !== 'maxAltitudeM') return null;
  return <SoftText>{`${t(`terms.measure.${key}`)} ${format.metres(route[key])}`}</SoftText>;
}

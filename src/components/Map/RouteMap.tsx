import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useWords, type Words } from '../../i18n/useWords';
import { pointAt, type Route } from '../../services/route';
import { MAP_VIEWS, type Settings } from '../../services/settings';
import { changeSettings } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { Segments } from '../Common/Form/Segments';
import { Row, Stack } from '../Common/Layout';
import { Note } from '../Common/Note';
import { CardTitle, SoftText } from '../Common/Text';
import { useSave } from '../Common/useSave';
import { Sketch } from './Sketch';
import { useStyles } from './style';
import { useTiles } from './useTiles';

/** Returns one label per key point, in placement order: summit, start and finish, then the rest. */
function buildMapLabels(route: Route, { format, language }: Words) {
  function getPriority({ index }: { index: number }) {
    if (index === route.summitIndex) return 2;
    return index === 0 || index === route.path.length - 1 ? 1 : 0;
  }

  return route.keyPoints
    .filter((point) => route.keyPoints.find(({ en }) => en === point.en) === point)
    .sort((a, b) => getPriority(b) - getPriority(a))
    .map((point) => ({
      position: pointAt(route, point.index).position,
      text:
        point.index === route.summitIndex
          ? `${point[language]} ${format.metres(route.maxAltitudeM)}`
          : point[language],
    }));
}

export function RouteMap({ route }: { route: Route }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const save = useSave();
  const isFocused = useIsFocused();
  const view = useAppSelector((state) => selectSettings(state).mapView);
  const { TileMap, isUnavailable, onTilesFailed, tryAgain } = useTiles();
  // Under half the screen, as a drag on the map doesn't scroll the page.
  const height = Math.min(280, Math.round(useWindowDimensions().height * 0.42));
  const line = {
    height,
    path: route.path,
    start: pointAt(route, 0).position,
    summit: pointAt(route, route.summitIndex).position,
  };

  function switchTo(mapView: Settings['mapView']) {
    if (mapView === 'map') tryAgain();
    return save(changeSettings({ mapView }));
  }

  return (
    <View style={styles.card}>
      <Row wrap spread style={styles.heading}>
        <CardTitle>{t('map.title')}</CardTitle>
        <Segments
          label={t('map.title')}
          options={MAP_VIEWS}
          value={view}
          labelOf={(option) => t(`map.view.${option}`)}
          onChange={switchTo}
        />
      </Row>
      {/* A native map left under another screen holds its memory and can come back blank. */}
      {TileMap && view === 'map' && isFocused ? (
        <TileMap {...line} onTilesFailed={onTilesFailed} />
      ) : (
        <Sketch
          {...line}
          places={buildMapLabels(route, words)}
          notice={view === 'map' && isUnavailable ? t('map.unavailable') : undefined}
        />
      )}
      <Stack gap="xs" style={styles.notes}>
        {route.approximateLine && <Note tone="text">{t('map.approximate')}</Note>}
        <SoftText variant="caption">{t('map.notForNavigation')}</SoftText>
        <SoftText variant="caption">{t('map.credit')}</SoftText>
      </Stack>
    </View>
  );
}

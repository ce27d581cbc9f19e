import { useTheme } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import mapStyle from '../../../assets/map-style.json';
import { useWords } from '../../i18n/useWords';
import { computeExtent } from '../../services/extent';
import type { LatLng } from '../../services/route';
import type { TileMapProps } from '../device';
import { useTileTimeout } from './useTileTimeout';

const EQUATOR_M = 40_075_017;
const WORLD_POINTS_AT_ZOOM_0 = 256;
// Room for the pins, and for Google's logo, which must stay uncovered.
const MARGIN = 45;

const coordinateOf = ([latitude, longitude]: LatLng) => ({ latitude, longitude });

/** Worked out here, as fitToCoordinates can crash before layout. Android needs every field. */
function cameraOver(path: readonly LatLng[], width: number, height: number): Camera {
  const { centre, widthM, heightM } = computeExtent(path);
  const metresPerPoint = Math.max(widthM / (width - 2 * MARGIN), heightM / (height - 2 * MARGIN));
  const worldM = EQUATOR_M * Math.cos((centre[0] * Math.PI) / 180);
  const zoom = Math.log2(worldM / WORLD_POINTS_AT_ZOOM_0 / metresPerPoint);
  return { center: coordinateOf(centre), zoom, pitch: 0, heading: 0, altitude: 0 };
}

export function GoogleMap({ path, start, summit, height, onTilesFailed }: TileMapProps) {
  const { t } = useWords();
  const { colors, dark } = useTheme();
  const { width } = useWindowDimensions();
  const { restart, onLoaded } = useTileTimeout(onTilesFailed);
  const coordinates = path.map(coordinateOf);

  return (
    <MapView
      testID="google-map"
      aria-label={t('map.title')}
      provider={PROVIDER_GOOGLE}
      initialCamera={cameraOver(path, width, height)}
      customMapStyle={dark ? mapStyle.dark : mapStyle.light}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapLoaded={onLoaded}
      onRegionChange={restart}
      onPanDrag={restart}
      style={{ height }}
    >
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.trailCasing}
        strokeWidth={6}
        zIndex={1}
      />
      <Polyline coordinates={coordinates} strokeColor={colors.trail} strokeWidth={3.5} zIndex={2} />
      <Marker coordinate={coordinateOf(start)} title={t('map.start')} pinColor="green" />
      <Marker coordinate={coordinateOf(summit)} title={t('map.summit')} pinColor="red" />
    </MapView>
  );
}

import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TileMapProps } from '../../device/device';
import { useWords } from '../../i18n/useWords';
import type { LatLng } from '../../services/route';
import { PointLabels } from '../Common/Drawing/PointLabels';
import { useSize } from '../Common/Drawing/useSize';
import { SketchControls } from './SketchControls';
import { SketchDrawing } from './SketchDrawing';
import { SketchMargin } from './SketchMargin';
import { useStyles } from './style';
import { fitToFrame, WHOLE_ROUTE } from './viewport';

interface Props extends Omit<TileMapProps, 'onTilesFailed'> {
  /** Named points, the most important first. */
  places?: readonly { position: LatLng; text: string }[];
  notice?: string;
}

/** The app's own map: the route on a grid, which needs no connection. */
export function Sketch({ path, start, summit, height, places = [], notice }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const windowWidth = useWindowDimensions().width;
  const width = size?.width ?? windowWidth;
  const [viewport, setViewport] = useState(WHOLE_ROUTE);
  const isZoomed = viewport.zoom > 1;
  const fit = useMemo(() => fitToFrame(path, { width, height }), [path, width, height]);

  const gestures = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            setViewport((now) => fit.zoomed(now, scaleChange, { x: focalX, y: focalY })),
          ),
        // Until it is zoomed, a drag over the sketch scrolls the page.
        Gesture.Pan()
          .runOnJS(true)
          .enabled(isZoomed)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) =>
            setViewport((now) => fit.moved(now, { x: -changeX, y: -changeY })),
          ),
      ),
    [fit, isZoomed],
  );

  const onScreen = (position: LatLng) => fit.toScreen(viewport, position);
  const line = path.map(onScreen);
  const labels = places.map(({ position, text }) => ({ ...onScreen(position), text }));
  const grid = fit.gridAt(viewport);

  return (
    <View testID="sketch" onLayout={onLayout}>
      <GestureDetector gesture={gestures} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('map.summary', {
            points: places.map(({ text }) => text).join(t('terms.listSeparator')),
          })}
          style={[styles.parchment, { height }]}
        >
          <SketchDrawing
            grid={grid.path}
            line={line}
            places={labels}
            start={onScreen(start)}
            summit={onScreen(summit)}
          />
          <PointLabels labels={labels} frame={{ width, height }} line={line} style={styles.label} />
        </View>
      </GestureDetector>
      <SketchMargin scaleMetres={grid.metres} scaleLength={grid.length} notice={notice} />
      <SketchControls
        zoom={viewport.zoom}
        onZoom={(factor) => setViewport(fit.zoomed(viewport, factor, fit.nearestToMiddle(line)))}
        onMove={({ x, y }) => setViewport(fit.moved(viewport, { x: x * width, y: y * height }))}
      />
    </View>
  );
}

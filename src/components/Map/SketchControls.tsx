import { useWords } from '../../i18n/useWords';
import type { Point } from '../Common/Drawing/geometry';
import { IconButton } from '../Common/IconButton';
import { Row } from '../Common/Layout';
import { useStyles } from './style';
import { MOST_ZOOM } from './viewport';

const STEP = 1 / 3;
const MOVES = [
  { towards: 'west', icon: 'arrow-back', by: { x: -STEP, y: 0 } },
  { towards: 'north', icon: 'arrow-up', by: { x: 0, y: -STEP } },
  { towards: 'south', icon: 'arrow-down', by: { x: 0, y: STEP } },
  { towards: 'east', icon: 'arrow-forward', by: { x: STEP, y: 0 } },
] as const;

interface Props {
  zoom: number;
  onZoom(factor: number): void;
  /** In shares of the frame. */
  onMove(by: Point): void;
}

/** Does with single taps what a pinch and a drag do. */
export function SketchControls({ zoom, onZoom, onMove }: Props) {
  const { t } = useWords();
  return (
    <Row gap="none" style={useStyles().controls}>
      <IconButton
        icon="remove"
        label={t('map.zoomOut')}
        disabled={zoom === 1}
        onPress={() => onZoom(1 / 2)}
      />
      <IconButton
        icon="add"
        label={t('map.zoomIn')}
        disabled={zoom === MOST_ZOOM}
        onPress={() => onZoom(2)}
      />
      {MOVES.map(({ towards, icon, by }) => (
        <IconButton
          key={towards}
          icon={icon}
          label={t(`map.move.${towards}`)}
          disabled={zoom === 1}
          onPress={() => onMove(by)}
        />
      ))}
    </Row>
  );
}

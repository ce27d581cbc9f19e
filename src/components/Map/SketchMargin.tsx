import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { Row } from '../Common/Layout';
import { SoftText } from '../Common/Text';
import { useStyles } from './style';

interface Props {
  scaleMetres: number;
  scaleLength: number;
  notice?: string;
}

/** North, the scale bar and any notice stand under the drawing, where they cover nothing. */
export function SketchMargin({ scaleMetres, scaleLength, notice }: Props) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <Row wrap spread style={[styles.parchment, styles.margin]}>
      <Row aria-hidden>
        <SoftText variant="caption" bold>{`↑ ${t('map.north')}`}</SoftText>
        <View style={[styles.scaleBar, { width: scaleLength }]} />
        <SoftText testID="sketch-scale" variant="caption">
          {scaleMetres >= 1000 ? format.km(scaleMetres / 1000) : format.metres(scaleMetres)}
        </SoftText>
      </Row>
      {notice !== undefined && <SoftText variant="caption">{notice}</SoftText>}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Route } from '../../../services/route';
import { LIMITED_TEXT_SCALE } from '../../../theme/tokens';
import { Ridge } from '../Drawing/Ridge';
import { Icon } from '../Icon';
import { SoftText } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { layout } from '../style';
import { RouteName } from './RouteName';
import { THUMBNAIL_ASPECT, useStyles } from './style';

function Thumbnail({ route }: { route: Route | undefined }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // At a large `fontScale`, names need the full row width to wrap between words.
  if (fontScale > LIMITED_TEXT_SCALE) return null;
  if (route) return <Ridge route={route} aspect={THUMBNAIL_ASPECT} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, layout.centred]}>
      <Icon name="help-circle-outline" tone="soft" size={32} />
    </View>
  );
}

interface FaceProps {
  route: Route | undefined;
  overline?: string;
  children?: ReactNode;
}

/** A route's picture beside its name, for a row that brings its own press handling. */
export function RouteRowFace({ route, overline, children }: FaceProps) {
  const styles = useStyles();
  return (
    <>
      <Thumbnail route={route} />
      <View style={styles.rowText}>
        {overline !== undefined && <SoftText>{overline}</SoftText>}
        <RouteName route={route} />
        {children}
      </View>
    </>
  );
}

interface Props extends FaceProps, Omit<TouchableProps, 'children'> {
  /** Adds the space below, which a list can't give as a gap. */
  listed?: boolean;
}

export function RouteRow({ route, overline, children, listed, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.frame, styles.row, listed && styles.listed]}>
      <RouteRowFace route={route} overline={overline}>
        {children}
      </RouteRowFace>
    </Touchable>
  );
}

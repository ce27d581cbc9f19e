import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Route } from '../../../services/route';
import { Ridge } from '../Drawing/Ridge';
import { Icon } from '../Icon';
import { SoftText } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { layout } from '../style';
import { RouteName } from './RouteName';
import { THUMBNAIL_ASPECT, useStyles } from './style';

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
      {route ? (
        <Ridge route={route} aspect={THUMBNAIL_ASPECT} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, layout.centred]}>
          <Icon name="question" tone="soft" size={32} />
        </View>
      )}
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

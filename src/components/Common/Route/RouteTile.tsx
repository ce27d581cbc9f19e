import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Route } from '../../../services/route';
import { LIMITED_TEXT_SCALE } from '../../../theme/tokens';
import { Ridge } from '../Drawing/Ridge';
import { Row } from '../Layout';
import { Touchable, type TouchableProps } from '../Touchable';
import { RouteFit } from './Badges';
import { RouteName } from './RouteName';
import { useStyles } from './style';

interface Props extends TouchableProps {
  route: Route;
  /** Stands beside the fit. */
  children: ReactNode;
}

/** A route's picture above its name and fit. */
export function RouteTile({ route, children, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.frame, style]}>
      <Ridge route={route} aspect={2} />
      <View style={styles.tileText}>
        <RouteName route={route} maxFontSizeMultiplier={LIMITED_TEXT_SCALE} />
        <Row wrap style={styles.lastLine}>
          <RouteFit route={route} />
          {children}
        </Row>
      </View>
    </Touchable>
  );
}

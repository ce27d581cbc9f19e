import { Animated, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { LIMITED_TEXT_SCALE } from '../../theme/tokens';
import { Ridge } from '../Common/Drawing/Ridge';
import { BackTile } from '../Common/Header';
import { Row } from '../Common/Layout';
import { Text } from '../Common/Text';
import { layout } from '../Common/style';
import { PICTURE_HEIGHT, PICTURE_IN_VIEW, useStyles } from './style';

/** The picture that the cards scroll over. As they cover it, it gives way to the mountain's name. */
export function Backdrop({ route, scrolled }: { route: Route; scrolled: Animated.Value }) {
  const { language } = useWords();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const height = PICTURE_HEIGHT + useSafeAreaInsets().top;

  const fade = (from: number, to: number) => ({
    opacity: scrolled.interpolate({
      inputRange: [PICTURE_IN_VIEW / 2, PICTURE_IN_VIEW * 1.5],
      outputRange: [from, to],
      extrapolate: 'clamp',
    }),
  });

  return (
    <>
      <Animated.View style={[styles.picture, fade(1, 0)]}>
        <Ridge route={route} aspect={width / height} />
      </Animated.View>
      <Row gap="md" style={styles.topBar}>
        <BackTile />
        <Animated.View aria-hidden style={[layout.fill, fade(0, 1)]}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
            {route.mountain[language]}
          </Text>
        </Animated.View>
      </Row>
    </>
  );
}

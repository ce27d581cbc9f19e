import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../../i18n/useWords';
import type { Milestone } from '../../services/achievements';
import { light } from '../../theme/palettes';
import { Text } from '../Common/Text';
import { layout } from '../Common/style';

const HEXAGON = 'M50 3L91 26.5V73.5L50 97L9 73.5V26.5Z';
const INNER_HEXAGON = 'M50 11L84 30.5V69.5L50 89L16 69.5V30.5Z';

export function Medal({ card, isLarge }: { card: Milestone; isLarge?: boolean }) {
  const { format } = useWords();
  const { colors } = useTheme();
  const side = isLarge ? 116 : 58;
  const fill = card.achievedOn ? light.accent : colors.track;

  return (
    <View style={[layout.centred, { width: side, height: side }]}>
      <Svg width={side} height={side} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={HEXAGON} fill={fill} stroke={fill} strokeWidth={5} strokeLinejoin="round" />
        {card.achievedOn !== null && (
          <Path d={INNER_HEXAGON} fill="none" stroke={colors.mint} strokeWidth={1.5} />
        )}
      </Svg>
      <Text
        variant={isLarge ? 'title' : 'tag'}
        tone={card.achievedOn ? 'onDeep' : 'soft'}
        allowFontScaling={false}
      >
        {card.kind === 'summitCount' ? `${card.threshold}` : format.level(card.threshold)}
      </Text>
    </View>
  );
}

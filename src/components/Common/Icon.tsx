import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@react-navigation/native';
import type { Tone } from '../../theme/palettes';
import { size as sizes } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'text', size = sizes.icon }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

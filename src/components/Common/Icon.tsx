import Octicons from '@expo/vector-icons/Octicons';
import { useTheme } from '@react-navigation/native';
import type { Tone } from '../../theme/palettes';
import { size as sizes } from '../../theme/tokens';

export type IconName = keyof typeof Octicons.glyphMap;

export const iconFont = Octicons.font;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Hidden from screen readers: the enclosing control or adjacent text provides the label. */
export function Icon({ name, tone = 'text', size = sizes.icon }: Props) {
  const { colors } = useTheme();
  return <Octicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

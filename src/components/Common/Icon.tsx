import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@react-navigation/native';
import { memo } from 'react';
import type { Tone } from '../../theme/palettes';
import { size as sizes } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Hidden from screen readers: the enclosing control or adjacent text provides the label. */
export const Icon = memo(function Icon({ name, tone = 'text', size = sizes.icon }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});

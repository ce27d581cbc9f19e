import { View } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { SoftText, Text, type Variant } from './Text';

interface Props {
  value: string;
  label: string;
  /** The shape that stands for this number on a chart. */
  mark?: string;
  variant?: Variant;
  tone?: Tone;
}

/** A big number over a small label. */
export function Stat({ value, label, mark, variant = 'figure', tone }: Props) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
      <SoftText tone={tone === 'onDeep' ? 'softOnDeep' : 'soft'}>
        {mark && <Text variant="caption" tone={tone}>{`${mark} `}</Text>}
        {label}
      </SoftText>
    </View>
  );
}

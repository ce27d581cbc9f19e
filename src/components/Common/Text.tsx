import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { themedStyles } from '../../theme/themedStyles';
import { displayType, LIMITED_TEXT_SCALE, type textType } from '../../theme/tokens';
import { typography } from './style';

export type Variant = keyof typeof displayType | keyof typeof textType;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  bold?: boolean;
  centred?: boolean;
}

const useToneStyles = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const JAPANESE = /[\u3000-\u9fff]/;

export function Text({ variant = 'body', tone = 'text', bold, centred, style, ...props }: Props) {
  const toneStyles = useToneStyles();
  // The display font has no Japanese, and the phone's fallback for it would not be bold.
  const isJapanese = typeof props.children === 'string' && JAPANESE.test(props.children);

  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'hero' || variant === 'title' ? LIMITED_TEXT_SCALE : undefined
      }
      {...props}
      style={[
        typography[variant],
        variant in displayType && (isJapanese ? typography.bold : typography.display),
        bold && typography.bold,
        centred && typography.centred,
        toneStyles[tone],
        style,
      ]}
    />
  );
}

/** The small grey line that stands over or under a name. */
export const SoftText = (props: Props) => <Text variant="small" tone="soft" {...props} />;

export const CardTitle = (props: Props) => <Text variant="name" role="heading" {...props} />;

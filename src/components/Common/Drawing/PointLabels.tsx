import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle, type TextStyle } from 'react-native';
import { LIMITED_TEXT_SCALE } from '../../../theme/tokens';
import { Text } from '../Text';
import type { Box, Point, Size } from './geometry';
import { placeLabels } from './placeLabels';

interface Props {
  /** The most important first. Each text appears once. */
  labels: readonly (Point & { text: string })[];
  frame: Size;
  line: readonly Point[];
  reserved?: readonly Box[];
  style?: TextStyle;
}

/** Names on a drawing. They are real text, as SVG text ignores the phone's text size. */
export function PointLabels({ labels, frame, line, reserved, style }: Props) {
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const measured = labels.flatMap((label) => {
    const size = sizes[label.text];
    return size ? { ...label, ...size } : [];
  });
  const spots =
    measured.length === labels.length ? placeLabels(measured, frame, line, reserved) : [];

  function measure(text: string, { width, height }: LayoutRectangle) {
    if (width) setSizes((known) => ({ ...known, [text]: { width, height } }));
  }

  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ text }, index) => {
        const spot = spots[index];
        return (
          <Text
            key={text}
            variant="caption"
            bold
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            onLayout={({ nativeEvent }) => measure(text, nativeEvent.layout)}
            style={[
              styles.label,
              style,
              spot
                ? { transform: [{ translateX: spot.x }, { translateY: spot.y }] }
                : styles.unplaced,
            ]}
          >
            {text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', top: 0, left: 0, maxWidth: '60%' },
  unplaced: { opacity: 0 },
});

import { useTheme } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { useStyles } from './style';

interface Props extends ViewProps {
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function Bar({ share, tone = 'accent', children, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View {...props} style={styles.track}>
      <View style={[styles.track, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
      {children}
    </View>
  );
}

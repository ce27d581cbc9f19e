import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './style';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && layout.pressed, props.disabled && layout.disabled]}
    />
  );
}

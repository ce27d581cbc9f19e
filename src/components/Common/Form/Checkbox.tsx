import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { layout } from '../style';
import { useStyles } from './style';

interface Props {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  children: ReactNode;
}

export function Checkbox({ isChecked, onChange, children }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={useStyles().toggle}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        tone={isChecked ? 'accent' : 'outline'}
        size={26}
      />
      <View style={layout.fill}>{children}</View>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { layout } from '../style';
import { useStyles } from './style';

interface Props extends TouchableProps {
  isFaulty?: boolean;
  children: ReactNode;
}

/** Looks like a text box, and opens a picker. */
export function SelectBox({ isFaulty, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.box, layout.row, isFaulty && styles.faulty]}>
      <View style={layout.fill}>{children}</View>
      <Icon name="chevron-down" tone="soft" />
    </Touchable>
  );
}

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Card, Divider } from './Layout';
import { SoftText, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { layout } from './style';

export const Menu = ({ children }: { children: ReactNode }) => (
  <Card style={styles.menu}>
    {Children.map(children, (item, index) => (
      <>
        {index > 0 && <Divider />}
        {item}
      </>
    ))}
  </Card>
);

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  help?: string;
  isDestructive?: boolean;
}

export const MenuItem = ({ icon, label, help, isDestructive, ...props }: Props) => (
  <Touchable {...props} style={styles.item}>
    <Icon name={icon} tone={isDestructive ? 'challenging' : 'accent'} />
    <View style={layout.fill}>
      <Text tone={isDestructive ? 'challenging' : 'text'}>{label}</Text>
      {help !== undefined && <SoftText>{help}</SoftText>}
    </View>
    <Icon name="chevron-forward" tone="outline" size={size.smallIcon} />
  </Touchable>
);

const styles = StyleSheet.create({
  menu: { paddingVertical: space.xs, gap: space.none },
  item: {
    ...layout.row,
    gap: space.md,
    minHeight: size.tile + space.sm,
    paddingVertical: space.sm,
  },
});

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { size } from '../../theme/tokens';
import { Icon, type IconName } from '../Common/Icon';
import { Card, Divider } from '../Common/Layout';
import { SoftText, Text } from '../Common/Text';
import { Touchable, type TouchableProps } from '../Common/Touchable';
import { layout } from '../Common/style';
import { styles } from './style';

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

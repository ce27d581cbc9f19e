import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Card } from './Layout';
import { Text } from './Text';
import { useStyles } from './style';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.empty}>
      <View style={styles.emblem}>
        <Icon name={icon} tone="accent" size={30} />
      </View>
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      <Text tone="soft" centred>
        {body}
      </Text>
      {children}
    </Card>
  );
}

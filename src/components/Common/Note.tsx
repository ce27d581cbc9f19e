import { View } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { size } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { layout, useStyles } from './style';

interface Props {
  children: string;
  icon?: IconName;
  tone?: Tone;
  variant?: 'small' | 'body';
}

export function Note({ children, icon = 'info', tone = 'soft', variant = 'small' }: Props) {
  const styles = useStyles();
  return (
    <Row style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon name={icon} tone={tone} size={variant === 'body' ? size.icon : size.smallIcon} />
      </View>
      <Text variant={variant} tone={tone} style={layout.fill}>
        {children}
      </Text>
    </Row>
  );
}

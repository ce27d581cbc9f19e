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

export function Note({
  children,
  icon = 'information-circle-outline',
  tone = 'soft',
  variant = 'small',
}: Props) {
  return (
    <Row style={useStyles().note}>
      <Icon name={icon} tone={tone} size={variant === 'body' ? size.icon : size.smallIcon} />
      <Text variant={variant} tone={tone} style={layout.fill}>
        {children}
      </Text>
    </Row>
  );
}

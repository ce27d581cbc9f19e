import type { Tone } from '../../theme/palettes';
import { size } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { layout, useStyles } from './style';

const TONES = {
  primary: 'onPrimary',
  outline: 'primary',
  link: 'primary',
  danger: 'challenging',
} satisfies Record<string, Tone>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Shares a row's spare width with its neighbours. */
  grow?: boolean;
}

export function Button({ label, kind = 'primary', icon, grow, style, ...props }: Props) {
  const styles = useStyles();
  const isLink = kind === 'link';
  return (
    <Touchable {...props} style={[styles.button, styles[kind], grow && styles.grow, style]}>
      {icon && <Icon name={icon} tone={TONES[kind]} size={size.smallIcon} />}
      <Text
        bold
        centred={!isLink}
        variant={isLink ? 'small' : 'body'}
        tone={TONES[kind]}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

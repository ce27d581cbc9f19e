import type { Tone } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useStyles } from './style';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Sets the icon on a deep teal square. */
  tile?: boolean;
}

export function IconButton({ icon, label, tone = 'primary', tile, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[tile ? styles.tile : styles.bareIcon, style]}>
      <Icon name={icon} tone={tile ? 'onDeep' : tone} />
    </Touchable>
  );
}

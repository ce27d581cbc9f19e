import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { layout } from '../style';
import { useStyles } from './style';

interface Props extends TouchableProps {
  label: string;
  isChosen?: boolean;
  icon?: IconName;
  /** White, for a chip that stands on the page and not on a card. */
  onPage?: boolean;
}

export function Chip({ label, isChosen = false, icon, onPage, role = 'button', ...props }: Props) {
  const styles = useStyles();
  const tone = isChosen ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      {...props}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, onPage && styles.chipOnPage, isChosen && styles.chosen]}>
        <Text variant="small" tone={tone} bold={isChosen} style={layout.shrink}>
          {label}
        </Text>
        {icon && <Icon name={icon} tone={tone} size={12} />}
      </View>
    </Touchable>
  );
}

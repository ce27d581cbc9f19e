import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { size, space } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { layout } from '../style';
import { useStyles } from './style';

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.toastLane}>
      {isVisible && (
        <Row role="alert" gap="md" style={styles.toast}>
          <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} tone="background" />
          <Text variant="small" tone="background" style={layout.fill}>
            {text1}
          </Text>
        </Row>
      )}
    </View>
  );
}

const render = (params: ToastConfigParams<unknown>) => <Message {...params} />;
const config = { success: render, error: render };

/** Toasts float above the tab bar, and taps pass through them. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={useStyles().toastHost}>
      <Toast
        config={config}
        position="bottom"
        swipeable={false}
        bottomOffset={bottom + size.tabBar + space.xl}
      />
    </View>
  );
}

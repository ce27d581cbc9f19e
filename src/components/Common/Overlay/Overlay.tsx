import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme/tokens';
import { Deferred } from '../Deferred';
import { ToastHost } from './ToastHost';
import { useStyles } from './style';

interface Props {
  label: string;
  place: 'atBottom' | 'atCentre';
  onClose(): void;
  children: ReactNode;
}

export function Overlay({ label, place, onClose, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, styles[place], { paddingTop: top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <Deferred>
        <ToastHost />
      </Deferred>
    </Modal>
  );
}

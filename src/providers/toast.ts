import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_MS = { success: 3000, error: 6000 };

export function showToast(type: keyof typeof SHOWN_MS, message: string) {
  Toast.show({ type, text1: message, visibilityTime: SHOWN_MS[type] });
  announceOnIos(message);
}

export const hideToast = () => Toast.hide();

/** iOS has no live regions, so there a change has to be spoken outright. */
export function announceOnIos(message: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

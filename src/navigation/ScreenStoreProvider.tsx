import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../store/hooks';

// Longer than a screen transition.
const BACKGROUND_UPDATE_DELAY_MS = 600;

/**
 * Delays store notifications while the screen is unfocused, until a timeout or the next
 * focus. Otherwise a save would re-render every mounted screen before the visible one is painted.
 */
function ScreenStoreProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const navigation = useNavigation();

  const screenStore = useMemo(() => {
    function subscribe(listener: () => void) {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        clearTimeout(timeoutId);
        if (navigation.isFocused()) listener();
        else timeoutId = setTimeout(listener, BACKGROUND_UPDATE_DELAY_MS);
      });

      return () => {
        clearTimeout(timeoutId);
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={screenStore}>{children}</Provider>;
}

export const renderScreenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenStoreProvider>{children}</ScreenStoreProvider>
);

import { ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../theme/themes';

/** Follows the phone's light or dark mode. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // The window's own colour shows behind the keyboard and between sliding screens.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}

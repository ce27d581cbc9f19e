import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { dark, light, type Palette } from './palettes';

declare global {
  namespace ReactNavigation {
    interface Theme {
      colors: Palette;
    }
  }
}

export const lightTheme = { ...DefaultTheme, colors: light };
export const darkTheme = { ...DarkTheme, colors: dark };

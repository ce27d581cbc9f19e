import { useTheme } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';

/** Makes the hook for a style sheet. The sheet is built once a theme, when it is first needed. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (colors: Palette) => T) {
  const sheetFor = weakMapMemoize((colors: Palette) => StyleSheet.create(define(colors)));
  return function useStyles(): T {
    return sheetFor(useTheme().colors);
  };
}

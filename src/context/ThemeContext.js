// The active theme. The default serves the error screens that render before settings are loaded.
import { createContext, useContext } from 'react';
import { createTheme } from '../constants/theme';

export const ThemeContext = createContext(createTheme({ isDark: true, iconColor: 'green' }));

const styleCacheByColors = new WeakMap();

function getCachedStyles(createStyles, colors) {
  if (!styleCacheByColors.has(colors)) styleCacheByColors.set(colors, new Map());
  const styleCache = styleCacheByColors.get(colors);
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, createStyles(colors));
  return styleCache.get(createStyles);
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(colors)`, evaluated once per theme. */
export function useStyles(createStyles) {
  return getCachedStyles(createStyles, useTheme().colors);
}

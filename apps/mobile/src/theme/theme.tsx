import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance-store';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** Values for the `boxShadow` style. The dark theme has only hairlines, where one surface lies on another. */
  shadows: { card?: string; bar?: string; floating?: string; outline?: string };
}

const DARK_OUTLINE = `0px 0px 0px 1px ${DARK_PALETTE.divider}`;

const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_PALETTE,
    shadows: {
      card: '0px 2px 10px rgba(20, 35, 63, 0.05)',
      bar: '0px -4px 16px rgba(20, 35, 63, 0.07)',
      floating: '0px 8px 24px rgba(20, 35, 63, 0.2)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_PALETTE,
    shadows: { bar: `0px -1px 0px ${DARK_PALETTE.divider}`, floating: DARK_OUTLINE, outline: DARK_OUTLINE },
  },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppearanceStore((state) => state.appearance);
  return <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}

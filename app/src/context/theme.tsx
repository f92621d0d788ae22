import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette, type SurfaceName } from '@/constants';
import { useDeviceSettings } from './deviceSettings';

export interface Theme {
  surface: SurfaceName;
  colors: Palette;
  isDark: boolean;
}

const themes: Record<SurfaceName, Theme> = {
  light: { surface: 'light', colors: palettes.light, isDark: false },
  dark: { surface: 'dark', colors: palettes.dark, isDark: true },
  navy: { surface: 'navy', colors: palettes.navy, isDark: true },
};

const ThemeContext = createContext(themes.light);

interface SurfaceProps {
  /** Left out, the subtree follows the member's light or dark choice. */
  name?: SurfaceName;
  children: ReactNode;
}

export function Surface({ name, children }: SurfaceProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useDeviceSettings((settings) => settings.theme);
  const chosen = choice === 'system' ? system : choice;
  return <ThemeContext value={themes[name ?? chosen]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives a style sheet in the nearest surface's colours. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<SurfaceName, Styles>> = {};
  const sheetFor = ({ surface, colors }: Theme): Styles =>
    (sheets[surface] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

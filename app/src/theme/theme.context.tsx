import {vars} from 'nativewind';
import {createContext, useContext, useEffect, type ReactNode} from 'react';
import {Appearance, Platform, useColorScheme, View} from 'react-native';
import {palettes, type Palette} from './palette';

export const themePreferences = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof themePreferences)[number];

interface Theme {
  dark: boolean;
  colors: Palette;
}

const lightTheme: Theme = {dark: false, colors: palettes.light};
const darkTheme: Theme = {dark: true, colors: palettes.dark};
const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])));
const lightVariables = variablesOf(palettes.light);
const darkVariables = variablesOf(palettes.dark);

/** Gives colour classes their values. A Modal needs its own: a browser draws it outside the root. */
export function ThemeScope({children}: {children: ReactNode}) {
  const {dark} = useTheme();
  return (
    <View className="flex-1" style={dark ? darkVariables : lightVariables}>
      {children}
    </View>
  );
}

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}) {
  const system = useColorScheme();
  const scheme = preference === 'system' ? system : preference;

  // The phone's own keyboard and pickers follow the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext.Provider value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}

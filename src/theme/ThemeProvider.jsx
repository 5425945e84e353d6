import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { PALETTES } from '../constants/tokens';
import { useStoredValue } from '../hooks/useStoredValue';
import { createPaperTheme } from './libraryThemes';

const ThemeContext = createContext();

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  ),
};

function createColorVariables(colors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
    ),
  );
}

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const {
    isLoaded,
    value: appearance = 'system',
    saveValue,
  } = useStoredValue('appearance');
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;

  const theme = useMemo(
    () => ({ colors, isDark, appearance, setAppearance: saveValue }),
    [colors, isDark, appearance, saveValue],
  );
  const paperTheme = useMemo(
    () => createPaperTheme({ colors, isDark, isMotionReduced }),
    [colors, isDark, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View
        className="flex-1 bg-background"
        style={createColorVariables(colors)}
      >
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {isLoaded && children}
        </PaperProvider>
      </View>
    </ThemeContext>
  );
}

/** `appearance` is the member's choice: 'system', 'light' or 'dark'. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the foreground token and background style of 'neutral', or of a token that has a tint. */
export function useTone(tone) {
  const { colors } = useTheme();
  return tone === 'neutral'
    ? { color: 'muted', background: { backgroundColor: colors.fill } }
    : { color: tone, background: { backgroundColor: colors[`${tone}Tint`] } };
}

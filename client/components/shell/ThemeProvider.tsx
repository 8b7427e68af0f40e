import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { toPaperTheme } from '../../constants/libraryThemes.ts';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme.ts';
import { useSetting } from '../../hooks/useSettings.ts';
import { ThemeContext } from '../../hooks/useTheme.ts';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useSetting('theme');
  const systemScheme = useColorScheme();
  const theme = (choice === 'system' ? systemScheme : choice) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

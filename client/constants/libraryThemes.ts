import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { TYPE, type Theme } from './theme.ts';

export function toPaperTheme({ dark, colours }: Theme): MD3Theme {
  const stock = dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colours;
  return {
    ...stock,
    fonts: configureFonts({ config: { fontFamily: TYPE.body.fontFamily } }),
    colors: {
      ...stock.colors,
      primary: colours.action,
      onPrimary: colours.onAction,
      primaryContainer: colours.actionWash,
      onPrimaryContainer: colours.action,
      secondaryContainer: colours.actionWash,
      onSecondaryContainer: colours.action,
      background: colours.canvas,
      onBackground: colours.ink,
      surface: card,
      onSurface: colours.ink,
      surfaceVariant: colours.well,
      onSurfaceVariant: colours.inkSoft,
      outline: colours.outline,
      outlineVariant: colours.hairline,
      error: colours.danger,
      backdrop: colours.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function toNavigationTheme({ dark, colours }: Theme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colours.action,
      background: colours.canvas,
      card: colours.card,
      text: colours.ink,
      border: colours.hairline,
      notification: colours.danger,
    },
  };
}

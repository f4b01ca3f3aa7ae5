import { ActivityIndicator, MD3DarkTheme, ThemeProvider } from 'react-native-paper';

import { colors } from '../theme';

const theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    outlineVariant: colors.border,
    error: colors.error,
  },
};

export const PaperTheme = ({ children }) => <ThemeProvider theme={theme}>{children}</ThemeProvider>;

export const Spinner = ActivityIndicator;

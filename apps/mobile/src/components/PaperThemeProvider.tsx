import { useMemo, type ReactNode } from 'react';
import { PaperProvider, ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { createPaperTheme } from '../constants/libraryThemes';
import { useTheme } from '../hooks/useTheme';

function ThemeOverride({ children }: { children: ReactNode }) {
  const baseTheme = usePaperTheme();
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, theme), [baseTheme, theme]);
  return <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>;
}

/**
 * Without a `theme`, `PaperProvider` supplies the base theme for the system's colour scheme. Importing `MD3DarkTheme`
 * instead would bundle all of Paper, because its Babel plugin has no mapping for that name.
 */
export function PaperThemeProvider({ children }: { children: ReactNode }) {
  return (
    <PaperProvider>
      <ThemeOverride>{children}</ThemeOverride>
    </PaperProvider>
  );
}

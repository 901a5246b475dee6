import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, ThemeContext } from '@/components/ui';
import { usePreference } from '@/hooks/app/usePreference';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.screen);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

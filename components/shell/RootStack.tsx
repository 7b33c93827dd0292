import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenData } from '@/hooks/data';
import { useColors } from '@/hooks/useColors';
import { SYSTEM_FONT } from '@/platform/font';

const TITLES = {
  'list/[id]': 'Reading Path',
  'list-editor': 'List Editor',
  'book/[id]': 'Book Detail',
  'book-editor': 'Book Editor',
  books: 'All books',
  paste: 'Paste a list',
  'pace/[id]': 'Pace Planner',
  review: 'Review Checklist',
  export: 'Export / Backup',
  '+not-found': 'Not found',
};

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

const backButton = () => <IconButton icon="chevron-back" label="Back" onPress={goBack} />;

export function RootStack() {
  const colors = useColors();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => {
    const { accentInk: primary, canvas: background, ink: text, hairline: border } = colors;
    const own = { primary, background, card: colors.paper, text, border };
    const medium = {
      fontFamily: SYSTEM_FONT ?? base.fonts.medium.fontFamily,
      fontWeight: '600' as const,
    };
    return {
      ...base,
      colors: { ...base.colors, ...own },
      fonts: { ...base.fonts, medium, bold: medium },
    };
  }, [base, colors]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenLayout={({ children }) => <ScreenData>{children}</ScreenData>}
        screenOptions={{
          headerTitleAlign: 'center',
          headerLeft: backButton,
        }}
      >
        <Stack.Screen
          name="(tabs)"
          options={{ headerShown: false, title: 'Reading List Planner' }}
        />
        {Object.entries(TITLES).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title }} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}

import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PasswordPrompt } from '../documents/PasswordPrompt';
import { EnginePageView } from '../engine/EnginePageView';
import { JobProgress } from '../jobs/JobProgress';
import { useIsSheetOpen } from '../ui/Sheet';
import { useTheme } from '../ui/theme';
import { useFolio } from './folio-context';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** The screens, and all that lives beside them for as long as the app does. */
export function Shell({ children }: PropsWithChildren): ReactNode {
  const { features, jobPage, passwords, preferences } = useFolio();
  const theme = useNavigationTheme();
  const [knowsLanguage, setKnowsLanguage] = useState(false);
  useEffect(() => void preferences.loaded.then(() => setKnowsLanguage(true)), [preferences]);
  // Android can rebuild the whole tree while the JavaScript lives on.
  useEffect(() => () => jobPage.end(), [jobPage]);
  if (!knowsLanguage) return null;

  return (
    <NavigationContainer
      theme={theme}
      onStateChange={(state) => state?.routes.length === 1 && passwords.forgetAll()}
    >
      <StatusBar style="auto" />
      <View style={styles.jobPage} aria-hidden>
        <EnginePageView page={jobPage} />
      </View>
      <Frames>
        <PortalProvider>
          <Screens />
          {features.map(({ Resident }, index) => Resident && <Resident key={index} />)}
          <JobProgress />
          <PasswordPrompt />
          {children}
        </PortalProvider>
      </Frames>
    </NavigationContainer>
  );
}

function Frames({ children }: PropsWithChildren): ReactNode {
  return useFolio().features.reduce(
    (inside, { Frame }) => (Frame ? <Frame>{inside}</Frame> : inside),
    children,
  );
}

function Screens(): ReactNode {
  const { features } = useFolio();
  const { colors } = useTheme();
  const isSheetOpen = useIsSheetOpen();
  const screens = features.flatMap((feature) => Object.entries(feature.screens ?? {}));
  return (
    <View style={styles.screens} importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}>
      <Stack.Navigator
        initialRouteName="Library"
        screenOptions={{
          headerTintColor: colors.accent,
          headerTitleStyle: { color: colors.text },
          headerBackButtonDisplayMode: 'minimal',
          // That menu leaves a screen without asking about unsaved changes.
          headerBackButtonMenuEnabled: false,
          // From iOS 26 on, a swipe anywhere would go back, also one that is meant to scroll a workbook's grid.
          fullScreenGestureEnabled: false,
        }}
      >
        {screens.map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof Routes} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const { accent, background, surface, text, line, danger } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card: surface, text, border: line, notification: danger },
    };
  }, [isDark, colors]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // iOS stalls a WebView that is hidden or has no size, so this one lies under the screens.
  jobPage: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

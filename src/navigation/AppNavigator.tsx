import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";

import {
  isReducedMotionAtom,
  snackbarMessageAtom,
} from "../atoms/interfaceAtoms";
import { flushPendingAttemptsAtom } from "../atoms/storageAtoms";
import { MistakesScreen } from "../features/mistakes/screens/MistakesScreen";
import { ExplanationScreen } from "../features/results/screens/ExplanationScreen";
import { ResultsScreen } from "../features/results/screens/ResultsScreen";
import { HomeScreen } from "../features/sets/screens/HomeScreen";
import { NewSetScreen } from "../features/sets/screens/NewSetScreen";
import { SetPreviewScreen } from "../features/sets/screens/SetPreviewScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { LicensesScreen } from "../features/settings/screens/LicensesScreen";
import { LicenseTextScreen } from "../features/settings/screens/LicenseTextScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { HandBackScreen } from "../features/solving/screens/HandBackScreen";
import { SolvingScreen } from "../features/solving/screens/SolvingScreen";
import { ExportScreen } from "../features/worksheet/screens/ExportScreen";
import { PaperAnswersScreen } from "../features/worksheet/screens/PaperAnswersScreen";
import { type AppTheme, useAppTheme } from "../theme/themes";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

const CHILD_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  autoHideHomeIndicator: true,
  gestureEnabled: false,
  navigationBarHidden: true,
  statusBarHidden: true,
};

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      background: colors.background,
      border: colors.outlineVariant,
      card: colors.background,
      notification: colors.error,
      primary: colors.primary,
      text: colors.onSurface,
    },
  };
}

export function AppNavigator(): ReactElement {
  const theme = useAppTheme();
  const isReducedMotion = useAtomValue(isReducedMotionAtom);
  const flushPendingAttempts = useSetAtom(flushPendingAttemptsAtom);
  const setSnackbarMessage = useSetAtom(snackbarMessageAtom);

  function handleNavigation(): void {
    setSnackbarMessage(null);
    flushPendingAttempts();
  }

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      onStateChange={handleNavigation}
    >
      <Stack.Navigator
        screenOptions={{
          animation: isReducedMotion ? "fade" : "default",
          headerShown: false,
          navigationBarHidden: false,
          statusBarHidden: false,
          statusBarStyle: theme.dark ? "light" : "dark",
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewSet" component={NewSetScreen} />
        <Stack.Screen name="SetPreview" component={SetPreviewScreen} />
        <Stack.Group screenOptions={CHILD_SCREEN_OPTIONS}>
          <Stack.Screen name="Solving" component={SolvingScreen} />
          <Stack.Screen name="HandBack" component={HandBackScreen} />
        </Stack.Group>
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Explanation" component={ExplanationScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="PaperAnswers" component={PaperAnswersScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

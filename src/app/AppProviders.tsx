import { type ReactElement, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { renderGlyph } from "../components/AppIcon";
import { createI18n } from "../core/i18n/createI18n";
import type { Language, ThemePreference } from "../models/Settings";
import { darkTheme, lightTheme } from "../theme/themes";

const PAPER_SETTINGS = { icon: renderGlyph };

interface AppProvidersProps {
  language: Language;
  themePreference: ThemePreference;
  children: ReactNode;
}

export function AppProviders({
  language,
  themePreference,
  children,
}: AppProvidersProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const i18n = useMemo(() => createI18n(language), [language]);
  const colorScheme =
    themePreference === "system" ? systemColorScheme : themePreference;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider
          theme={colorScheme === "dark" ? darkTheme : lightTheme}
          settings={PAPER_SETTINGS}
        >
          {children}
        </PaperProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { languageAtom, themePreferenceAtom } from "../atoms/settingsAtoms";
import { DialogBackground } from "../components/dialogs/DialogBackground";
import { AppNavigator } from "../navigation/AppNavigator";
import { AppProviders } from "./AppProviders";
import { useLifecycleTasks } from "./useLifecycleTasks";

export function AppContent(): ReactElement {
  const language = useAtomValue(languageAtom);
  const themePreference = useAtomValue(themePreferenceAtom);
  useLifecycleTasks();

  return (
    <AppProviders language={language} themePreference={themePreference}>
      <DialogBackground>
        <AppNavigator />
      </DialogBackground>
    </AppProviders>
  );
}

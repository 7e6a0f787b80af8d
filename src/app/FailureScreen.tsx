import type { ReactElement } from "react";
import { Translation } from "react-i18next";

import { EmptyState } from "../components/EmptyState";
import { ScreenBackground } from "../components/screen/ScreenBackground";
import { ScreenScrollView } from "../components/screen/ScreenScrollView";
import { resolveLanguage } from "../core/i18n/createI18n";
import type { AppServices } from "../core/platform/types";
import { AppProviders } from "./AppProviders";

interface FailureScreenProps {
  failure: "database" | "schemaVersion" | "render";
  services: AppServices;
  onRetry(): void;
}

/** Uses the device's language and theme, since the settings may be unreadable. */
export function FailureScreen({
  failure,
  services,
  onRetry,
}: FailureScreenProps): ReactElement {
  const language = resolveLanguage("system", services.getDeviceLocale());

  return (
    <AppProviders language={language} themePreference="system">
      <ScreenBackground>
        <ScreenScrollView>
          <Translation>
            {(t) => (
              <EmptyState
                title={t(`failures.${failure}.title`)}
                message={t(`failures.${failure}.body`)}
                action={{
                  label: t("common.retry"),
                  icon: "refresh",
                  onPress: onRetry,
                }}
              />
            )}
          </Translation>
        </ScreenScrollView>
      </ScreenBackground>
    </AppProviders>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { TextSection } from "../components/TextSection";

const TOPICS = ["storage", "network", "permissions", "deletion"] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t("privacy.title")}>
      <ScreenScrollView>
        {TOPICS.map((topic) => (
          <TextSection
            key={topic}
            title={t(`privacy.${topic}.heading`)}
            text={t(`privacy.${topic}.body`)}
          />
        ))}
      </ScreenScrollView>
    </AdultScreen>
  );
}

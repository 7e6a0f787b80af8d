import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/rows/ChoiceRow";
import { ListRow } from "../../../components/rows/ListRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { Section } from "../../../components/Section";
import { useSettings } from "../../../hooks/useSettings";
import {
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
} from "../../../models/Settings";
import type { ScreenProps } from "../../../navigation/types";
import { ClearRecordsRow } from "../components/ClearRecordsRow";
import { ReminderFailureNotice } from "../components/ReminderFailureNotice";
import { ReminderSwitchRow } from "../components/ReminderSwitchRow";
import { ReminderTimeRow } from "../components/ReminderTimeRow";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();

  return (
    <AdultScreen title={t("settings.title")}>
      <ScreenScrollView>
        <Section title={t("settings.practice")}>
          <RowGroup>
            <ReminderSwitchRow />
            <ReminderTimeRow
              value={settings.reminderTime}
              onValueChange={(reminderTime) => updateSettings({ reminderTime })}
            />
            <SwitchRow
              icon="numeric-5-circle-outline"
              title={t("common.minuteNumbers")}
              description={t("settings.minuteNumbersHint")}
              value={settings.defaultMinuteNumbers}
              onValueChange={(defaultMinuteNumbers) =>
                updateSettings({ defaultMinuteNumbers })
              }
            />
          </RowGroup>
          <ReminderFailureNotice />
        </Section>
        <Section title={t("settings.display")}>
          <RowGroup>
            <ChoiceRow
              icon="translate"
              title={t("settings.language")}
              choices={LANGUAGE_PREFERENCES.map((value) => ({
                value,
                label: t(`settings.languages.${value}`),
              }))}
              value={settings.language}
              onValueChange={(language) => updateSettings({ language })}
            />
            <ChoiceRow
              icon="theme-light-dark"
              title={t("settings.theme")}
              choices={THEME_PREFERENCES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={settings.theme}
              onValueChange={(theme) => updateSettings({ theme })}
            />
          </RowGroup>
        </Section>
        <Section title={t("settings.recordsAndAbout")}>
          <RowGroup>
            <ListRow
              icon="information-outline"
              title={t("about.title")}
              description={t("settings.aboutHint")}
              onPress={() => navigation.navigate("About")}
            />
            <ClearRecordsRow />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </AdultScreen>
  );
}

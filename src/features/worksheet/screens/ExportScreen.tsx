import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../../components/Notice";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { useRequiredSet } from "../../../hooks/useRequiredRecords";
import { useSettings } from "../../../hooks/useSettings";
import type { ScreenProps } from "../../../navigation/types";
import { CaptureTarget } from "../components/CaptureTarget";
import { PagePreview } from "../components/PagePreview";
import { useWorksheetExport } from "../hooks/useWorksheetExport";

const BUTTON_LABEL_KEYS = {
  idle: "export.share",
  running: "export.running",
  failed: "common.retry",
} as const;

export function ExportScreen({
  route,
}: ScreenProps<"Export">): ReactElement | null {
  const { t } = useTranslation();
  const problemSet = useRequiredSet(route.params.setId);
  const [{ includeAnswerKey }, updateSettings] = useSettings();
  const { status, captureRequest, exportWorksheet } = useWorksheetExport();

  if (!problemSet) {
    return null;
  }
  const content = { problemSet, includeAnswerKey };

  return (
    <View style={styles.container}>
      {captureRequest && (
        <CaptureTarget content={content} onReady={captureRequest.resolveView} />
      )}
      <AdultScreen
        title={t("export.title")}
        actions={[
          {
            label: t(BUTTON_LABEL_KEYS[status]),
            icon: status === "failed" ? "refresh" : "export-variant",
            isLoading: status === "running",
            onPress: exportWorksheet,
          },
        ]}
      >
        <ScreenScrollView>
          {status === "failed" && (
            <Notice tone="error" title={t("export.failed")} />
          )}
          <RowGroup>
            <SwitchRow
              title={t("export.answerKey")}
              description={t("export.answerKeyHint")}
              value={includeAnswerKey}
              isDisabled={captureRequest !== null}
              onValueChange={(value) =>
                updateSettings({ includeAnswerKey: value })
              }
            />
          </RowGroup>
          <PagePreview content={content} />
        </ScreenScrollView>
      </AdultScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});

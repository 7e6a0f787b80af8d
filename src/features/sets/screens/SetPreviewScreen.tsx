import { useSetAtom } from "jotai";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { listCurrentAttempts } from "../../../atoms/attemptQueries";
import { abandonInterruptedAttemptAtom } from "../../../atoms/recordAtoms";
import { Notice } from "../../../components/Notice";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { Section } from "../../../components/Section";
import { UnsavedNotice } from "../../../components/UnsavedNotice";
import { formatLevel } from "../../../core/i18n/textFormats";
import { useRequiredSet } from "../../../hooks/useRequiredRecords";
import { useStorage } from "../../../hooks/useStorage";
import type { ScreenProps } from "../../../navigation/types";
import { AttemptList } from "../components/AttemptList";
import { DeleteSetButton } from "../components/DeleteSetButton";
import { SetOptionBadges } from "../components/SetOptionBadges";
import { ThumbnailGrid } from "../components/ThumbnailGrid";

export function SetPreviewScreen({
  navigation,
  route,
}: ScreenProps<"SetPreview">): ReactElement | null {
  const { setId } = route.params;
  const { t } = useTranslation();
  const storage = useStorage();
  const problemSet = useRequiredSet(setId);
  const attempts = useMemo(
    () => listCurrentAttempts(storage, setId),
    [storage, setId],
  );
  const abandonInterruptedAttempt = useSetAtom(abandonInterruptedAttemptAtom);

  const interruptedAttempt = attempts.find(
    ({ status }) => status === "inProgress",
  );
  const earlierAttempts = attempts.filter(
    ({ status }) => status !== "inProgress",
  );

  function openSolving(): void {
    navigation.navigate("Solving", { setId });
  }

  function restartSolving(): void {
    abandonInterruptedAttempt(setId);
    openSolving();
  }

  if (!problemSet) {
    return null;
  }
  return (
    <AdultScreen
      title={formatLevel(t, problemSet)}
      actions={[
        interruptedAttempt
          ? {
              label: t("setPreview.continue"),
              icon: "play",
              onPress: openSolving,
            }
          : {
              label: t("setPreview.handOver"),
              icon: "human-male-child",
              onPress: openSolving,
            },
        {
          label: t("export.title"),
          onPress: () => navigation.navigate("Export", { setId }),
        },
        {
          label: t("paper.title"),
          onPress: () => navigation.navigate("PaperAnswers", { setId }),
        },
      ]}
    >
      <ThumbnailGrid
        problemSet={problemSet}
        header={
          <>
            <SetOptionBadges options={problemSet} />
            <UnsavedNotice />
            {interruptedAttempt && (
              <Notice
                tone="highlight"
                title={t("setPreview.interrupted", {
                  number: interruptedAttempt.total + 1,
                  total: problemSet.count,
                })}
                action={{
                  label: t("setPreview.startAgain"),
                  onPress: restartSolving,
                }}
              />
            )}
            {earlierAttempts.length > 0 && (
              <>
                <AttemptList
                  attempts={earlierAttempts}
                  onSelect={(attemptId) =>
                    navigation.navigate("Results", { setId, attemptId })
                  }
                />
                <Section title={t("setPreview.questions")} />
              </>
            )}
          </>
        }
        footer={<DeleteSetButton setId={setId} />}
      />
    </AdultScreen>
  );
}

import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { snackbarMessageAtom } from "../atoms/interfaceAtoms";
import { flushPendingAttemptsAtom } from "../atoms/storageAtoms";
import { useStorage } from "../hooks/useStorage";
import { Notice } from "./Notice";

/** Renders nothing unless an attempt exists only in memory. */
export function UnsavedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { pendingAttempts } = useStorage();
  const flushPendingAttempts = useSetAtom(flushPendingAttemptsAtom);
  const setSnackbarMessage = useSetAtom(snackbarMessageAtom);

  function retryWrite(): void {
    setSnackbarMessage(
      flushPendingAttempts() ? "storage.saved" : "storage.writeFailed",
    );
  }

  if (pendingAttempts.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t("storage.writeFailed")}
      message={t("storage.unsavedExplanation")}
      action={{ label: t("common.retry"), onPress: retryWrite }}
    />
  );
}

import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { deleteSetAtom } from "../../../atoms/recordAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog";

interface DeleteSetButtonProps {
  setId: string;
}

export function DeleteSetButton({ setId }: DeleteSetButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteSet = useSetAtom(deleteSetAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ActionButton
        mode="destructive"
        icon="trash-can-outline"
        label={t("setPreview.delete")}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t("setPreview.deleteTitle")}
          message={t("setPreview.deleteBody")}
          confirmLabel={t("setPreview.deleteConfirm")}
          onConfirm={() => deleteSet(setId)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});

import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { clearRecordsAtom } from "../../../atoms/recordAtoms";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog";
import { ListRow } from "../../../components/rows/ListRow";

export function ClearRecordsRow(): ReactElement {
  const { t } = useTranslation();
  const clearRecords = useSetAtom(clearRecordsAtom);
  // Null while the dialog is closed.
  const [options, setOptions] = useState<{ includeSets: boolean } | null>(null);

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="error"
        title={t("clearRecords.title")}
        description={t("clearRecords.hint")}
        trailing={null}
        onPress={() => setOptions({ includeSets: false })}
      />
      {options && (
        <ConfirmDialog
          title={t("clearRecords.dialogTitle")}
          message={t("clearRecords.dialogBody")}
          confirmLabel={t("clearRecords.confirm")}
          onConfirm={() => clearRecords(options)}
          onDismiss={() => setOptions(null)}
        >
          <ListRow
            role="checkbox"
            aria-checked={options.includeSets}
            icon={
              options.includeSets ? "checkbox-marked" : "checkbox-blank-outline"
            }
            title={t("clearRecords.includeSets")}
            trailing={null}
            onPress={() => setOptions({ includeSets: !options.includeSets })}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

import type { ReactElement } from "react";

import { useExclusiveAction } from "../../hooks/useExclusiveAction";
import { AppDialog, type AppDialogProps } from "./AppDialog";

interface ConfirmDialogProps extends Omit<AppDialogProps, "confirmAction"> {
  confirmLabel: string;
  onConfirm(): void;
}

/** Confirms a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const handleConfirm = useExclusiveAction(onConfirm);

  return (
    <AppDialog
      {...dialogProps}
      confirmAction={{
        mode: "destructive",
        label: confirmLabel,
        onPress: handleConfirm,
      }}
    />
  );
}

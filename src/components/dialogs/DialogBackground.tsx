import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";

import { isDialogOpenAtom } from "../../atoms/interfaceAtoms";
import { layoutStyles } from "../../theme/layoutStyles";
import { DoubleTapGuard } from "../DoubleTapGuard";

interface DialogBackgroundProps {
  children: ReactNode;
}

/**
 * Hides `children` from screen readers while a dialog is open, which Paper
 * does on iOS only, and blocks the second tap on a button that closes it.
 */
export function DialogBackground({
  children,
}: DialogBackgroundProps): ReactElement {
  const isDialogOpen = useAtomValue(isDialogOpenAtom);

  return (
    <DoubleTapGuard
      aria-hidden={isDialogOpen}
      isCovered={isDialogOpen}
      style={layoutStyles.fill}
    >
      {children}
    </DoubleTapGuard>
  );
}

import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { snackbarMessageAtom } from "../../atoms/interfaceAtoms";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { layoutStyles } from "../../theme/layoutStyles";
import { radius, spacing } from "../../theme/spacing";
import { AppText } from "../AppText";

export function SnackbarHost(): ReactElement | null {
  const { t } = useTranslation();
  const [messageKey, setMessageKey] = useAtom(snackbarMessageAtom);
  const message = messageKey && t(messageKey);
  useAnnouncement(message);

  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={() => setMessageKey(null)}
      wrapperStyle={[layoutStyles.centeredColumn, styles.wrapper]}
      style={styles.snackbar}
    >
      <AppText color="inverseOnSurface">{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The screen has already applied the safe-area insets.
  wrapper: { paddingBottom: 0, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radius.badge },
});

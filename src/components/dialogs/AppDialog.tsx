import { useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { isDialogOpenAtom } from "../../atoms/interfaceAtoms";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import {
  useContentWidth,
  useIsLandscape,
  useSafeHeight,
} from "../../hooks/useWindowLayout";
import { layoutStyles } from "../../theme/layoutStyles";
import { radius, spacing } from "../../theme/spacing";
import { useAppTheme } from "../../theme/themes";
import { ActionButton, type ActionButtonProps } from "../ActionButton";
import { AppText } from "../AppText";
import { DoubleTapGuard } from "../DoubleTapGuard";

const MAX_PORTRAIT_WIDTH = 348;
const MAX_LANDSCAPE_WIDTH = 560;

export interface AppDialogProps {
  title: string;
  message?: string;
  /** Rendered at the dialog's full width, below `message`. */
  children?: ReactNode;
  confirmAction?: ActionButtonProps;
  onDismiss(): void;
}

/** Visible while mounted, so each opening starts with new state. */
export function AppDialog({
  title,
  message,
  children,
  confirmAction,
  onDismiss,
}: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const setIsDialogOpen = useSetAtom(isDialogOpenAtom);
  const maxHeight = useSafeHeight() - 2 * spacing.md;
  const maxWidth = useIsLandscape() ? MAX_LANDSCAPE_WIDTH : MAX_PORTRAIT_WIDTH;
  // On iOS, Paper applies `width` but not `maxWidth` to the outer shadow layer.
  const width = Math.min(useContentWidth() + spacing.sm, maxWidth);
  useAnnouncement(title);

  useEffect(() => {
    setIsDialogOpen(true);
    return () => setIsDialogOpen(false);
  }, [setIsDialogOpen]);

  return (
    <Portal>
      {/* Paper's Dialog cannot translate the backdrop's accessibility label. */}
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.overlay}
        contentContainerStyle={[
          styles.surface,
          { backgroundColor: colors.elevation.level3, width },
        ]}
      >
        <DoubleTapGuard
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.dialog, { maxHeight }]}
        >
          <ScrollView style={styles.scrollView}>
            <View style={styles.text}>
              <AppText role="heading" variant="headlineSmall">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="bodyLarge" color="onSurfaceVariant">
                  {message}
                </AppText>
              )}
            </View>
            <View style={styles.content}>{children}</View>
          </ScrollView>
          <View style={[layoutStyles.wrappingRow, styles.actions]}>
            <ActionButton
              mode="text"
              label={t("common.cancel")}
              onPress={onDismiss}
            />
            {confirmAction && (
              <ActionButton
                mode="text"
                {...confirmAction}
                onPress={() => {
                  onDismiss();
                  confirmAction.onPress();
                }}
              />
            )}
          </View>
        </DoubleTapGuard>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center" },
  surface: { borderRadius: radius.dialog },
  dialog: { paddingTop: spacing.lg },
  scrollView: { flexGrow: 0 },
  text: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  content: { paddingHorizontal: spacing.sm },
  actions: { justifyContent: "flex-end", padding: spacing.sm },
});

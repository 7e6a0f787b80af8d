import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { layoutStyles } from "../theme/layoutStyles";
import { spacing } from "../theme/spacing";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Card } from "./Card";

const TONES = {
  highlight: { icon: "information-outline", color: "onTertiaryContainer" },
  error: { icon: "alert-circle-outline", color: "onErrorContainer" },
} as const;

interface NoticeProps {
  /** Screen readers announce the title of an "error" notice. */
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  action?: ActionButtonProps;
}

export function Notice({
  tone,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === "error" ? title : null);

  return (
    <Card tone={tone} contentStyle={styles.content}>
      <View style={[layoutStyles.row, styles.text]}>
        <AppIcon name={icon} color={color} />
        <View style={layoutStyles.fill}>
          <AppText variant="titleSmall" color={color}>
            {title}
          </AppText>
          {message !== undefined && <AppText color={color}>{message}</AppText>}
        </View>
      </View>
      {action && <ActionButton mode="text" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xs },
  text: { padding: spacing.md },
  action: { alignSelf: "flex-end", marginTop: -spacing.md },
});

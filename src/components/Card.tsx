import type { ReactElement, ReactNode } from "react";
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

const TONE_COLORS = {
  plain: { background: "surface", border: "outlineVariant" },
  selected: { background: "secondaryContainer", border: "primary" },
  highlight: { background: "tertiaryContainer", border: "tertiaryContainer" },
  error: { background: "errorContainer", border: "errorContainer" },
} as const;

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  tone?: keyof typeof TONE_COLORS;
  onPress?(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = "plain",
  onPress,
  isDisabled = false,
  style,
  contentStyle,
  ...accessibilityProps
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, border } = TONE_COLORS[tone];
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[background], borderColor: colors[border] },
    isDisabled && styles.disabled,
    style,
  ];
  const content = (
    <View style={[styles.content, contentStyle]}>{children}</View>
  );

  return onPress ? (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      style={cardStyle}
      {...accessibilityProps}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View style={cardStyle} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: "hidden" },
  disabled: { opacity: 0.4 },
  content: { flexGrow: 1, padding: spacing.lg },
});

import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";

import type { ColorRole } from "../theme/palettes";
import { radius, spacing, touchTarget } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT } from "../theme/typography";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";

type ButtonMode = "filled" | "tonal" | "text" | "destructive";

const MODE_COLORS: Record<
  ButtonMode | "disabled",
  { background?: ColorRole; foreground: ColorRole }
> = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: {
    background: "secondaryContainer",
    foreground: "onSecondaryContainer",
  },
  text: { foreground: "primary" },
  destructive: { foreground: "error" },
  disabled: { background: "surfaceDisabled", foreground: "onSurfaceDisabled" },
};

const SIZES = {
  small: { minHeight: touchTarget.adult, textVariant: "labelLarge" },
  medium: { minHeight: touchTarget.child, textVariant: "titleMedium" },
  large: { minHeight: touchTarget.childLarge, textVariant: "headlineSmall" },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  mode?: ButtonMode;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, wraps a long label instead of truncating it. */
export function ActionButton({
  label,
  onPress,
  mode = "tonal",
  size = "small",
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } =
    MODE_COLORS[isDisabled ? "disabled" : mode];
  const { minHeight, textVariant } = SIZES[size];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      borderless
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      // Paper derives the pressed overlay from onSurface.
      theme={{ colors: { onSurface: colors[foreground] } }}
      style={[
        styles.button,
        { minHeight, backgroundColor: background && colors[background] },
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />
        ) : (
          icon && <AppIcon name={icon} size={22} color={foreground} />
        )}
        <AppText
          variant={textVariant}
          color={foreground}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} color={foreground} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    justifyContent: "center",
    minWidth: touchTarget.childLarge,
  },
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

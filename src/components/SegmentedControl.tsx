import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { radius, spacing, touchTarget } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT } from "../theme/typography";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onValueChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <TouchableRipple
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => onValueChange(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            <View style={styles.content}>
              {isSelected && <AppIcon name="check" size={18} />}
              <AppText
                variant="labelLarge"
                color={segment.isDisabled ? "onSurfaceDisabled" : "onSurface"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    overflow: "hidden",
  },
  segment: { flex: 1, justifyContent: "center", minHeight: touchTarget.adult },
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xs,
    justifyContent: "center",
    padding: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

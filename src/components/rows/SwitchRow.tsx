import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { radius } from "../../theme/spacing";
import { useAppTheme } from "../../theme/themes";
import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "description" | "icon" | "isDisabled"
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the control, so it is one target for touch and for screen readers. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const trackColor = value ? colors.primary : colors.outline;
  const thumbColor = value ? colors.onPrimary : colors.surface;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: thumbColor, transform: [{ translateX }] },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  thumb: { borderRadius: radius.pill, height: THUMB_SIZE, width: THUMB_SIZE },
});

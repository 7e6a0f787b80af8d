import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { joinLabelParts } from "../../core/i18n/textFormats";
import { layoutStyles } from "../../theme/layoutStyles";
import { spacing, touchTarget } from "../../theme/spacing";
import { AppIcon, type IconName } from "../AppIcon";
import { RowText, type RowTextProps } from "./RowText";

export interface ListRowProps extends RowTextProps, AccessibilityProps {
  icon?: IconName;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  description,
  color,
  icon,
  trailing = <AppIcon name="chevron-right" color="onSurfaceVariant" />,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={joinLabelParts([title, description])}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      <View style={[layoutStyles.row, styles.row]}>
        {icon && <AppIcon name={icon} color={color} />}
        <RowText title={title} description={description} color={color} />
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.child,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

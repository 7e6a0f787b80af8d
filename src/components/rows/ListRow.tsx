import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { joinLabelParts } from "../../core/i18n/textFormats";
import { layoutStyles } from "../../theme/layoutStyles";
import type { ColorRole } from "../../theme/palettes";
import { spacing, touchTarget } from "../../theme/spacing";
import { AppIcon, type IconName } from "../AppIcon";
import { Badge, type BadgeProps } from "../Badge";
import { RowText, type RowTextProps } from "./RowText";

export interface ListRowProps extends RowTextProps, AccessibilityProps {
  icon?: IconName;
  iconColor?: ColorRole;
  /** Replaces `trailing`. */
  badge?: BadgeProps;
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
  iconColor = color,
  badge,
  trailing = <AppIcon name="chevron-right" color="onSurfaceVariant" />,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={joinLabelParts([title, description, badge?.label])}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      <View style={[layoutStyles.row, styles.row]}>
        {icon && <AppIcon name={icon} color={iconColor} />}
        <RowText title={title} description={description} color={color} />
        {badge ? <Badge {...badge} /> : trailing}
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

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { radius, touchTarget } from "../../theme/spacing";
import { useAppTheme } from "../../theme/themes";
import type { IconName } from "../AppIcon";

interface HeaderIconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function HeaderIconButton({
  icon,
  label,
  onPress,
}: HeaderIconButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <IconButton
      icon={icon}
      iconColor={colors.onSurface}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    height: touchTarget.adult,
    margin: 0,
    width: touchTarget.adult,
  },
});

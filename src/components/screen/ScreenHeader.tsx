import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useExclusiveAction } from "../../hooks/useExclusiveAction";
import { layoutStyles } from "../../theme/layoutStyles";
import { spacing } from "../../theme/spacing";
import { AppText } from "../AppText";
import { HeaderIconButton } from "./HeaderIconButton";

export interface ScreenHeaderProps {
  title: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleBackPress = useExclusiveAction(() => navigation.goBack());

  return (
    <View style={[layoutStyles.centeredColumn, styles.header]}>
      {leading ?? (
        <HeaderIconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={handleBackPress}
        />
      )}
      <AppText role="heading" variant="headlineSmall" style={layoutStyles.fill}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

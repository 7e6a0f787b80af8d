import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { version } from "../../../../package.json";
import { AppText } from "../../../components/AppText";
import { MascotAvatar } from "../../../components/MascotAvatar";
import { ListRow } from "../../../components/rows/ListRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../theme/spacing";
import { TextSection } from "../components/TextSection";

export function AboutScreen({
  navigation,
}: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t("about.title")}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <MascotAvatar size={112} />
          <AppText variant="headlineMedium" style={styles.name}>
            {t("appName")}
          </AppText>
          <AppText color="onSurfaceVariant">
            {t("about.version", { version })}
          </AppText>
        </View>
        <RowGroup>
          <ListRow
            icon="shield-check-outline"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="text-box-outline"
            title={t("licenses.title")}
            onPress={() => navigation.navigate("Licenses")}
          />
        </RowGroup>
        <TextSection
          title={t("about.curriculumHeading")}
          text={t("about.curriculum")}
        />
        <TextSection
          title={t("about.independenceHeading")}
          text={t("about.independence")}
        />
      </ScreenScrollView>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", marginBottom: spacing.sm },
  name: { marginTop: spacing.sm },
});

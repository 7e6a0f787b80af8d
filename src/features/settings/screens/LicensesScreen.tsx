import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { ListRow } from "../../../components/rows/ListRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import licenses from "../../../generated/licenses.json";
import type { ScreenProps } from "../../../navigation/types";
import { layoutStyles } from "../../../theme/layoutStyles";

export function LicensesScreen({
  navigation,
}: ScreenProps<"Licenses">): ReactElement {
  const { t } = useTranslation();

  return (
    <AdultScreen title={t("licenses.title")}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={layoutStyles.scrollContent}
        renderItem={({
          item: { name, version, license, copyright, textIndex },
        }) => (
          <RowGroup>
            <ListRow
              // U+200B allows a line break after the scope.
              title={name.replace("/", "/\u200B")}
              description={`${version} · ${license}`}
              onPress={() =>
                navigation.navigate("LicenseText", {
                  packageName: name,
                  text: `${copyright}\n\n${licenses.texts[textIndex]}`.trim(),
                })
              }
            />
          </RowGroup>
        )}
      />
    </AdultScreen>
  );
}

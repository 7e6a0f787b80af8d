import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Mascot } from "../../../../components/Mascot";
import { formatLevel } from "../../../../core/i18n/textFormats";
import { HEADER_BOX } from "../../../../core/worksheet/pageGeometry";
import type { ProblemSet } from "../../../../models/ProblemSet";
import { layoutStyles } from "../../../../theme/layoutStyles";
import { printPalette } from "../../../../theme/palettes";
import {
  BlankLine,
  PageBox,
  PageScaleContext,
  PageText,
  RULE_THICKNESS,
} from "./pagePrimitives";

const TITLE_FONT_SIZE = 7;
const BODY_FONT_SIZE = 3.5;

interface PageHeaderProps {
  problemSet: ProblemSet;
}

export function PageHeader({ problemSet }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const scale = useContext(PageScaleContext);
  const subtitle = `${formatLevel(t, problemSet)} · ${t("common.questionCount", { count: problemSet.count })}`;

  return (
    <PageBox
      box={HEADER_BOX}
      style={[
        styles.header,
        { borderBottomWidth: RULE_THICKNESS * scale, paddingBottom: 3 * scale },
      ]}
    >
      <Mascot size={16 * scale} />
      <View style={[layoutStyles.fill, { marginLeft: 2 * scale }]}>
        <PageText fontSize={TITLE_FONT_SIZE}>
          {t(`worksheet.titles.${problemSet.kind}`)}
        </PageText>
        <PageText fontSize={BODY_FONT_SIZE} face="regular">
          {subtitle}
        </PageText>
      </View>
      <PageText fontSize={BODY_FONT_SIZE} face="regular">
        {t("worksheet.name")}
      </PageText>
      <BlankLine width={38} />
      <PageText fontSize={BODY_FONT_SIZE} face="regular">
        {t("worksheet.date")}
      </PageText>
      <BlankLine width={24} />
    </PageBox>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "flex-end",
    borderColor: printPalette.onSurface,
    flexDirection: "row",
  },
});

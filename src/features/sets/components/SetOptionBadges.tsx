import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../components/Badge";
import { formatTarget } from "../../../core/i18n/textFormats";
import type { SetOptions } from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";

interface SetOptionBadgesProps {
  options: SetOptions;
}

export function SetOptionBadges({
  options,
}: SetOptionBadgesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.wrappingRow}>
      <Badge label={t("common.questionCount", { count: options.count })} />
      <Badge
        label={t(
          options.showMinuteNumbers
            ? "setPreview.minuteNumbersOn"
            : "setPreview.minuteNumbersOff",
        )}
      />
      {options.targetCause && (
        <Badge tone="highlight" label={formatTarget(t, options.targetCause)} />
      )}
    </View>
  );
}

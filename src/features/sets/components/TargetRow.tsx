import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/rows/ChoiceRow";
import { formatCauseExample } from "../../../core/i18n/textFormats";
import { type MistakeCause, TARGET_CAUSES } from "../../../models/MistakeCause";

interface TargetRowProps {
  value: MistakeCause | null;
  onValueChange(targetCause: MistakeCause | null): void;
}

export function TargetRow({
  value,
  onValueChange,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const choices = [
    {
      value: null,
      label: t("newSet.noTarget"),
      description: t("newSet.noTargetHint"),
    },
    ...TARGET_CAUSES.map((cause) => ({
      value: cause,
      label: t(`causes.${cause}`),
      description: formatCauseExample(t, cause),
    })),
  ];

  return (
    <ChoiceRow
      title={t("newSet.target")}
      choices={choices}
      value={value}
      onValueChange={onValueChange}
    />
  );
}

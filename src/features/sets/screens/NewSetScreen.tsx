import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { Notice } from "../../../components/Notice";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { Section } from "../../../components/Section";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { resolveSetOptions } from "../../../core/generation/resolveSetOptions";
import { findTargetRule } from "../../../core/generation/targetRules";
import { formatTarget } from "../../../core/i18n/textFormats";
import { useSettings } from "../../../hooks/useSettings";
import { parseLevelId, PROBLEM_KINDS } from "../../../models/Level";
import { isTargetCause } from "../../../models/MistakeCause";
import {
  DEFAULT_PROBLEM_COUNT,
  type SetOptions,
} from "../../../models/ProblemSet";
import type { ScreenProps } from "../../../navigation/types";
import { CountRow } from "../components/CountRow";
import { TargetRow } from "../components/TargetRow";
import { UnitPicker } from "../components/UnitPicker";
import { useSetGeneration } from "../hooks/useSetGeneration";

export function NewSetScreen({ route }: ScreenProps<"NewSet">): ReactElement {
  const { t } = useTranslation();
  const [settings] = useSettings();
  const { generateSet, isGenerating } = useSetGeneration();
  const scrollViewRef = useRef<ScrollView>(null);
  // Kept unresolved, so that removing a target restores the user's own choices.
  const [selectedOptions, setSelectedOptions] = useState<SetOptions>({
    ...parseLevelId(settings.lastLevelUsed),
    count: DEFAULT_PROBLEM_COUNT,
    showMinuteNumbers: settings.defaultMinuteNumbers,
    targetCause: null,
    ...route.params,
  });
  const options = resolveSetOptions(selectedOptions);
  const targetRule = findTargetRule(options.targetCause);

  function updateOptions(changes: Partial<SetOptions>): void {
    setSelectedOptions((current) => ({ ...current, ...changes }));
  }

  function selectTarget(targetCause: SetOptions["targetCause"]): void {
    updateOptions({ targetCause });
    // The type and the unit, which a target can change, are at the top.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <AdultScreen
      title={t("newSet.title")}
      actions={[
        {
          label: t("newSet.generate"),
          isLoading: isGenerating,
          onPress: () => generateSet(options),
        },
      ]}
    >
      <ScreenScrollView ref={scrollViewRef}>
        {isTargetCause(options.targetCause) && (
          <Notice
            tone="highlight"
            title={formatTarget(t, options.targetCause)}
            message={t(`newSet.targetReasons.${options.targetCause}`)}
          />
        )}
        <Section title={t("newSet.type")}>
          <SegmentedControl
            label={t("newSet.type")}
            segments={PROBLEM_KINDS.map((kind) => ({
              value: kind,
              label: t(`kinds.${kind}`),
              isDisabled: targetRule !== null && kind !== targetRule.kind,
            }))}
            value={options.kind}
            onValueChange={(kind) => updateOptions({ kind })}
          />
        </Section>
        <Section title={t("newSet.level")}>
          <UnitPicker
            value={options.unit}
            targetRule={targetRule}
            onValueChange={(unit) => updateOptions({ unit })}
          />
        </Section>
        <Section title={t("newSet.options")}>
          <RowGroup>
            <CountRow
              value={options.count}
              onValueChange={(count) => updateOptions({ count })}
            />
            <SwitchRow
              title={t("common.minuteNumbers")}
              description={t("newSet.minuteNumbersHint")}
              value={options.showMinuteNumbers}
              onValueChange={(showMinuteNumbers) =>
                updateOptions({ showMinuteNumbers })
              }
            />
            <TargetRow
              value={options.targetCause}
              onValueChange={selectTarget}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </AdultScreen>
  );
}

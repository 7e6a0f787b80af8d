import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { MarkupText } from "../../../components/MarkupText";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";

interface StepListProps {
  /** Markup strings, in order. */
  steps: string[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  return (
    <Card contentStyle={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Badge label={String(index + 1)} />
          <MarkupText
            variant="bodyLarge"
            markup={step}
            style={layoutStyles.fill}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { alignItems: "flex-start", flexDirection: "row", gap: spacing.md },
});

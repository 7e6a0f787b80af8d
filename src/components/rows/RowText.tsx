import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorRole } from "../../theme/palettes";
import { AppText } from "../AppText";

export interface RowTextProps {
  title: string;
  description?: string;
  color?: ColorRole;
}

/** The title and description of a row. `children` follow below them. */
export function RowText({
  title,
  description,
  color,
  children,
}: RowTextProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="titleMedium" color={color}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="onSurfaceVariant">{description}</AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});

import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../theme/spacing";
import { Card } from "../Card";

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between each two of its rows. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card contentStyle={styles.content}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  divider: { marginHorizontal: spacing.lg },
});

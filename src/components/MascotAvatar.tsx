import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MASCOT_COLORS } from "../theme/mascotArtwork";
import { Mascot, type MascotProps } from "./Mascot";

/** The mascot on a disc, which keeps its dark outline visible in both themes. */
export function MascotAvatar({ size, expression }: MascotProps): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { borderRadius: size / 2, height: size, width: size },
      ]}
    >
      <Mascot size={0.8 * size} expression={expression} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    backgroundColor: MASCOT_COLORS.backdrop,
    justifyContent: "center",
  },
});

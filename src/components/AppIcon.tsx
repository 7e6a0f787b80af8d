import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";

import type { ColorRole } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";

export type IconName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: IconName;
  size: number;
  color?: string;
}

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Icons are decorative; their control has the label. Paper uses this too. */
export function renderGlyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ lineHeight: size }}
    />
  );
}

export function AppIcon({
  name,
  size = 24,
  color = "onSurface",
}: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return renderGlyph({ name, size, color: colors[color] });
}

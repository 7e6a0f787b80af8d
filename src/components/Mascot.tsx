import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import {
  getMascotShapes,
  MASCOT_VIEW_BOX_SIZE,
  type MascotExpression,
} from "../theme/mascotArtwork";

export interface MascotProps {
  size: number;
  expression?: MascotExpression;
}

export function Mascot({
  size,
  expression = "neutral",
}: MascotProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MASCOT_VIEW_BOX_SIZE} ${MASCOT_VIEW_BOX_SIZE}`}
    >
      {getMascotShapes(expression).map(({ path, ...paint }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...paint}
        />
      ))}
    </Svg>
  );
}

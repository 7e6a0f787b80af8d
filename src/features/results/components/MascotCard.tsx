import type { ReactElement } from "react";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { MascotAvatar } from "../../../components/MascotAvatar";
import { RowText } from "../../../components/rows/RowText";
import { useIsNarrow } from "../../../hooks/useWindowLayout";
import { layoutStyles } from "../../../theme/layoutStyles";
import type { MascotExpression } from "../../../theme/mascotArtwork";

interface MascotCardProps {
  title: string;
  message?: string;
  expression?: MascotExpression;
}

export function MascotCard({
  title,
  message,
  expression,
}: MascotCardProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <Card tone="highlight" contentStyle={layoutStyles.row}>
      {!isNarrow && <MascotAvatar size={72} expression={expression} />}
      <RowText title={title} color="onTertiaryContainer">
        {message !== undefined && (
          <AppText variant="bodyLarge" color="onTertiaryContainer">
            {message}
          </AppText>
        )}
      </RowText>
    </Card>
  );
}

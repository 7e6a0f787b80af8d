import type { ReactElement } from "react";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import type { ScreenProps } from "../../../navigation/types";

export function LicenseTextScreen({
  route,
}: ScreenProps<"LicenseText">): ReactElement {
  return (
    <AdultScreen title={route.params.packageName}>
      <ScreenScrollView>
        <Card>
          <AppText selectable variant="bodySmall">
            {route.params.text}
          </AppText>
        </Card>
      </ScreenScrollView>
    </AdultScreen>
  );
}

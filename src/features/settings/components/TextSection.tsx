import type { ReactElement } from "react";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Section } from "../../../components/Section";

interface TextSectionProps {
  title: string;
  text: string;
}

export function TextSection({ title, text }: TextSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <AppText variant="bodyLarge">{text}</AppText>
      </Card>
    </Section>
  );
}

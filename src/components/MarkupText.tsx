import type { ReactElement } from "react";

import { parseSpans } from "../core/i18n/textMarkup";
import { fontFaces } from "../theme/typography";
import { AppText, type AppTextProps } from "./AppText";

interface MarkupTextProps extends Omit<AppTextProps, "children"> {
  /** Text in <hour> or <minute> tags is bold, in that hand's colour. */
  markup: string;
}

export function MarkupText({
  markup,
  ...textProps
}: MarkupTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {parseSpans(markup).map(({ text, tag }, index) =>
        tag ? (
          <AppText
            key={index}
            variant="default"
            color={tag}
            style={fontFaces.bold}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

export interface TextSpan {
  text: string;
  /** The enclosing <hour> or <minute> tag, if any. */
  tag: "hour" | "minute" | undefined;
}

const SPAN_PATTERN = /<(hour|minute)>([^<]*)<\/\1>|[^<]+/g;
const HANGUL_WORD_PATTERN = /\S*[가-힣]\S*/g;
const WORD_JOINER = "\u2060";

export function parseSpans(markup: string): TextSpan[] {
  return Array.from(markup.matchAll(SPAN_PATTERN), ([match, tag, content]) => ({
    text: content ?? match,
    tag: tag as TextSpan["tag"],
  }));
}

export function stripTags(markup: string): string {
  return parseSpans(markup)
    .map((span) => span.text)
    .join("");
}

/** Inserts U+2060 within each Korean word, which forbids a line break there. */
export function joinHangulWords(text: string): string {
  return text.replace(HANGUL_WORD_PATTERN, (word) =>
    [...word].join(WORD_JOINER),
  );
}

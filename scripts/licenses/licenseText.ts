/** The first words of the MIT, ISC, BSD, OFL and Apache terms. */
const TERMS_START_PATTERN =
  /^ *(Permission is hereby granted|Permission to use|Redistribution and use|This Font Software|Apache License)/m;
const COPYRIGHT_LINE_PATTERN = /^[ _]*Copyright (\(c\)|©|&copy;|\d).*/gim;
const APACHE_APPENDIX_PATTERN = /APPENDIX: How to apply.*/s;

/** Joins hard-wrapped lines into paragraphs and removes horizontal rules. */
export function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{3,}$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
}

/** Returns the copyright lines of `fileContent` without Markdown syntax. */
export function extractCopyright(fileContent: string): string {
  return (fileContent.match(COPYRIGHT_LINE_PATTERN) ?? [])
    .map((line) => line.replace(/^[ _]+|[ _]+$/g, ""))
    .join("\n")
    .replaceAll("&copy;", "(c)")
    .replaceAll("&ndash;", "-");
}

/** Omits the title and copyright lines, so that equal terms compare equal. */
export function extractTerms(fileContent: string, filePath: string): string {
  const startIndex = fileContent.search(TERMS_START_PATTERN);
  if (startIndex === -1) {
    throw new Error(
      `${filePath} does not match TERMS_START_PATTERN. Review the license, then extend the pattern.`,
    );
  }
  return unwrapParagraphs(
    fileContent.slice(startIndex).replace(APACHE_APPENDIX_PATTERN, ""),
  );
}

/** A shorter line was ended by its author, not by wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 45;
const HORIZONTAL_RULE_PATTERN = /^[-=*]{3,}$/;
const HEADING_MARKER_PATTERN = /^#+ /;
const LIST_ITEM_PATTERN = /^([*-]|\d+[.)]) /;
const COPYRIGHT_NOTICE_PATTERN = /^Copyright (\(c\)|©|\d)/;

function isContinuation(previousLine: string, line: string): boolean {
  return (
    line !== '' &&
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
    !HEADING_MARKER_PATTERN.test(previousLine) &&
    !LIST_ITEM_PATTERN.test(line) &&
    !COPYRIGHT_NOTICE_PATTERN.test(line)
  );
}

/** Splits a hard-wrapped `text` into paragraphs that can wrap at any width. It changes no word. */
export function reflowText(text: string): string[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .map((line) => (HORIZONTAL_RULE_PATTERN.test(line) ? '' : line));

  return lines
    .map((line, index) => {
      const separator = isContinuation(lines[index - 1] ?? '', line) ? ' ' : '\n';
      return separator + line.replace(HEADING_MARKER_PATTERN, '');
    })
    .join('')
    .trim()
    .split(/\n{2,}/);
}

/** Format characters after any other character stay: Persian words and emoji need their joiners. */
const FORMAT_CHARACTERS_AFTER_ASCII = /(^|[\u0000-\u007f])\p{Cf}+/gu;
const BLANK_CHARACTERS = /[\s\p{Cf}]/gu;

/** Removes the zero-width spaces, soft hyphens and direction marks that apps add to copied text. */
export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS_AFTER_ASCII, '$1');
}

/** Removes all whitespace and all format characters. */
export function removeBlankCharacters(text: string): string {
  return text.replace(BLANK_CHARACTERS, '');
}

/** Undoes a mail client's line wrapping, with the indentation and ">" that it adds to each line. */
export function joinWrappedLines(text: string): string {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/^[\s>]+/, '').trimEnd())
    .join('');
}

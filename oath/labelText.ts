import type { AccountLabel } from '@/types/account';

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Without the joiners U+200C and U+200D, which Persian words and emoji need. */
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b\u2060\ufeff]/g;
const NON_ASCII_CHARACTER = /[^\u0020-\u007e]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Removes what could break a line, reorder adjacent text or make two labels differ invisibly. */
export function sanitizeLabelText(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
}

/** Keeps right-to-left `text` from reordering the sentence that contains it. */
function isolateDirection(text: string): string {
  return NON_ASCII_CHARACTER.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

export interface DisplayLabel {
  /** The issuer, or the name when there is none. */
  title: string;
  /** The name, when the title is the issuer. Otherwise empty. */
  subtitle: string;
}

export function getPlainLabel({ issuer, name }: AccountLabel): DisplayLabel {
  const [title = 'Unnamed account', subtitle = ''] = [issuer, name]
    .map(sanitizeLabelText)
    .filter((text) => text !== '');
  return { title, subtitle };
}

/** The label in a form that is safe inside any row or sentence. */
export function getDisplayLabel(label: AccountLabel): DisplayLabel {
  const { title, subtitle } = getPlainLabel(label);
  return { title: isolateDirection(title), subtitle: isolateDirection(subtitle) };
}

import { BRAND_COLORS } from './colors';

export interface KeyColors {
  body: string;
  plug: string;
  contact: string;

  waves: string;
  hole: string;
}

export const KEY_COLORS_ON_BRAND: KeyColors = {
  body: BRAND_COLORS.onUltramarine,
  plug: BRAND_COLORS.keyPlug,
  contact: BRAND_COLORS.keyContact,
  waves: BRAND_COLORS.ultramarine,
  hole: BRAND_COLORS.ultramarine,
};

export const KEY_VIEW_BOX = '-120 -120 240 240';

/** The key as SVG elements centred on the origin. The app and its icons share this drawing. */
export function createKeyMarkup(
  { body, plug, contact, waves, hole }: KeyColors,
  angle = 32,
): string {
  return `<g transform="rotate(${angle})">
    <rect x="-19" y="-112" width="38" height="48" rx="13" fill="${plug}"/>
    <rect x="-39" y="-80" width="78" height="186" rx="23" fill="${body}"/>
    <circle cy="-6" r="24" fill="${contact}"/>
    <path d="M-10 -12.5a11 11 0 0 1 0 13M-2.5 -16.5a18 18 0 0 1 0 21M5 -20.5a25 25 0 0 1 0 29"
      fill="none" stroke="${waves}" stroke-width="3.2" stroke-linecap="round"/>
    <circle cy="77" r="9.5" fill="${hole}"/>
  </g>`;
}

import { BRAND_COLORS, COLORS_BY_SCHEME, type ColorToken } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The text tokens that components draw on each background token. */
const TEXT_TOKENS_BY_BACKGROUND: Partial<Record<ColorToken, ColorToken[]>> = {
  background: ['text', 'secondaryText', 'expiredText', 'accent', 'warning', 'error'],
  surface: ['text', 'secondaryText', 'accent', 'warning', 'error'],
  container: ['text', 'secondaryText', 'expiredText', 'accent', 'warning', 'error'],
  containerOnSurface: ['text', 'secondaryText', 'accent', 'error'],
  accentContainer: ['accent'],
  warningContainer: ['warning'],
  errorContainer: ['error'],
  successContainer: ['success'],
  brand: ['onBrand'],
  error: ['onError'],
  // The toast inverts the scheme.
  text: ['background', 'divider'],
};

const TOKEN_PAIRS = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(([background, textTokens]) =>
  textTokens.map((textToken) => [textToken, background]),
);

/** As WCAG 2 defines it. */
function computeRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of 4.5', (textToken, backgroundToken) => {
    expect(computeContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(['onUltramarine', 'onUltramarineSecondary'])(
  '%s on ultramarine has a contrast of 4.5',
  (textToken) => {
    expect(
      computeContrastRatio(BRAND_COLORS[textToken], BRAND_COLORS.ultramarine),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

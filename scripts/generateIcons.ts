// Renders the app icon and splash images in assets/images/ from the key illustration.
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../e2e/chromium';
import { BRAND_COLORS } from '../theme/colors';
import { createKeyMarkup, KEY_COLORS_ON_BRAND, KEY_VIEW_BOX } from '../theme/keyArtwork';

const CANVAS = 'x="-120" y="-120" width="240" height="240"';
/** Android shows the inner two thirds of an adaptive icon's layers. */
const ADAPTIVE_SCALE = 2 / 3;
const KEY_SCALE = 0.84;

function scaleMarkup(scale: number, markup: string): string {
  return `<g transform="scale(${scale})">${markup}</g>`;
}

function createBackdrop(scale: number, cornerRadius = 0): string {
  const rings = `<circle r="108" fill="#fff" opacity="0.08"/><circle r="74" fill="#fff" opacity="0.14"/>`;
  return `<rect ${CANVAS} rx="${cornerRadius}" fill="${BRAND_COLORS.ultramarine}"/>${scaleMarkup(scale, rings)}`;
}

const keyMarkup = scaleMarkup(KEY_SCALE, createKeyMarkup(KEY_COLORS_ON_BRAND));
const keyMask = scaleMarkup(
  KEY_SCALE * ADAPTIVE_SCALE,
  createKeyMarkup({ body: '#fff', plug: '#999', contact: '#000', waves: '#fff', hole: '#000' }),
);

const IMAGES = [
  { name: 'icon', size: 1024, markup: createBackdrop(1) + keyMarkup },
  { name: 'splash-icon', size: 512, markup: createBackdrop(1, 60) + keyMarkup },
  { name: 'adaptive-icon-background', size: 1024, markup: createBackdrop(ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-foreground', size: 1024, markup: scaleMarkup(ADAPTIVE_SCALE, keyMarkup) },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    markup: `<mask id="key">${keyMask}</mask><rect ${CANVAS} mask="url(#key)"/>`,
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, markup } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${KEY_VIEW_BOX}">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

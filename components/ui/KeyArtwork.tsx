import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import {
  createKeyMarkup,
  KEY_COLORS_ON_BRAND,
  KEY_VIEW_BOX,
  type KeyColors,
} from '@/theme/keyArtwork';

interface KeyArtworkProps {
  size: number;
  colors?: KeyColors;
  angle?: number;
}

export function KeyArtwork({
  size,
  colors = KEY_COLORS_ON_BRAND,
  angle,
}: KeyArtworkProps): ReactElement {
  const xml = `<svg viewBox="${KEY_VIEW_BOX}">${createKeyMarkup(colors, angle)}</svg>`;
  return <SvgXml xml={xml} width={size} height={size} />;
}

import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '@/theme/metrics';

/** True on a small phone, and on any phone whose text is enlarged enough to need the room. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_WINDOW_HEIGHT;
}

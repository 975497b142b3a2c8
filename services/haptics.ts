import * as Haptics from 'expo-haptics';

import type { HapticEvent, HapticsService } from '@/types/appServices';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  contact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export const hapticsService: HapticsService = {
  playHaptic: (event) => void FEEDBACK_BY_EVENT[event](),
};

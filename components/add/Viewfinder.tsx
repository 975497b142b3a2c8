import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { PANEL_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';

const FRAME_CORNERS =
  'M1 22V11A10 10 0 0 1 11 1H22M78 1H89A10 10 0 0 1 99 11V22M99 78V89A10 10 0 0 1 89 99H78M22 99H11A10 10 0 0 1 1 89V78';

export interface ScanRefusal {
  title: string;
  detail?: string;
}

interface ViewfinderProps {
  refusal: ScanRefusal | null;
  /** The camera view. */
  children: ReactNode;
}

export function Viewfinder({ refusal, children }: ViewfinderProps): ReactElement {
  const colors = useColors();
  const frameSize = useIsCompactWindow() ? 176 : 260;
  useAnnouncement(refusal && [refusal.title, refusal.detail].filter(Boolean).join('. '));

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.container }]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.spacer} />
        <View style={[styles.frame, { borderRadius: frameSize / 9 }]}>
          <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
            <Path
              d={FRAME_CORNERS}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.9}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View style={styles.messageArea}>
          <View style={[styles.message, { backgroundColor: colors.scrim }]}>
            {refusal && <AppIcon name="alert-circle-outline" size={20} color="warning" />}
            <View style={styles.texts}>
              <AppText variant="label">
                {refusal?.title ?? 'Fit the setup code in the frame'}
              </AppText>
              {refusal?.detail && <AppText variant="detail">{refusal.detail}</AppText>}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
    borderRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
  overlay: { alignItems: 'center', padding: 12, pointerEvents: 'none' },
  // The shadow's spread dims everything outside the frame.
  frame: { boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.35)' },
  spacer: { flex: 3 },
  messageArea: { flex: 5, justifyContent: 'flex-end', maxWidth: '100%' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 'auto',
    marginTop: 24,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 22,
  },
  texts: { flexShrink: 1 },
});

import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ANTENNA_POSITION } from '@/components/prompt/antennaPosition';
import { AppText } from '@/components/ui/AppText';
import { KeyArtwork } from '@/components/ui/KeyArtwork';
import { PulseRings } from '@/components/ui/PulseRings';
import { BRAND_COLORS } from '@/theme/colors';
import { PANEL_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';
import type { TransportKind } from '@/types/keyTransport';

const INSTRUCTION_BY_TRANSPORT: Record<TransportKind, string> = {
  nfc: `Hold it to the ${ANTENNA_POSITION} of your phone.`,
  reader: 'Put it on the card reader, or plug it in.',
};

export function TapKeyHero({ transport }: { transport: TransportKind }): ReactElement {
  const isFocused = useIsFocused();
  const [panelSize, setPanelSize] = useState({ width: 0, height: 0 });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View
        aria-hidden
        style={styles.panel}
        onLayout={({ nativeEvent }) => setPanelSize(nativeEvent.layout)}
      >
        <PulseRings
          size={panelSize.width * 1.4}
          color={BRAND_COLORS.onUltramarine}
          isAnimated={isFocused}
        />
        <View style={styles.artwork}>
          <KeyArtwork size={Math.min(panelSize.width * 0.7, panelSize.height * 0.86)} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color="accent">
          No key read yet
        </AppText>
        <AppText variant="headline" role="heading">
          Tap your key
        </AppText>
        <AppText color="secondaryText">
          {INSTRUCTION_BY_TRANSPORT[transport]} Your secrets never leave the key.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 24, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  panel: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 420,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: PANEL_RADIUS,
    backgroundColor: BRAND_COLORS.ultramarine,
  },
  artwork: { position: 'absolute' },
  texts: { gap: 5, paddingHorizontal: 4 },
});

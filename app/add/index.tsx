import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FeaturedMethodTile, MethodTile } from '@/components/add/MethodTiles';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SCREEN_MARGIN } from '@/theme/metrics';

export default function AddMethodRoute(): ReactElement {
  return (
    <ScreenFrame title="Add account">
      <ScrollView contentContainerStyle={styles.content}>
        <FeaturedMethodTile
          icon="qrcode-scan"
          title="Scan QR"
          detail="Point the camera at the setup code."
          onPress={() => router.navigate('/add/scan')}
        />
        <MethodTile
          icon="link-variant"
          title="Paste link"
          detail="Use a link that starts with otpauth://"
          onPress={() => router.navigate('/add/paste')}
        />
        <MethodTile
          icon="keyboard-outline"
          title="Enter manually"
          detail="Type the secret the service shows you."
          onPress={() => router.navigate('/add/manual')}
        />
        <View style={styles.storageNote}>
          <AppIcon name="shield-key-outline" size={18} color="secondaryText" />
          <AppText variant="detail" color="secondaryText" style={styles.storageNoteText}>
            Saved on your key, never on this phone.
          </AppText>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  storageNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 'auto',
    paddingVertical: 8,
  },
  storageNoteText: { flexShrink: 1 },
});

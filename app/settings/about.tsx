import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import appIcon from '@/assets/images/splash-icon.png';
import { VERSION_TEXT } from '@/components/settings/appVersion';
import { SettingRow } from '@/components/settings/SettingRow';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TEXT_MARGIN } from '@/theme/metrics';

const PRINCIPLES: { icon: IconName; text: string }[] = [
  { icon: 'key-outline', text: 'Secrets stay on your key' },
  { icon: 'cloud-off-outline', text: 'Works offline' },
  { icon: 'eye-off-outline', text: 'Only your settings are saved' },
];

export default function AboutRoute(): ReactElement {
  return (
    <ScreenFrame title="About">
      <ScrollView>
        <View style={styles.summary}>
          <Image source={appIcon} aria-hidden style={styles.icon} />
          <View style={styles.titles}>
            <AppText variant="headline" role="heading">
              Lazuli
            </AppText>
            <AppText color="secondaryText">{VERSION_TEXT}</AppText>
          </View>
          {PRINCIPLES.map(({ icon, text }) => (
            <View key={text} style={styles.principle}>
              <AppIcon name={icon} color="accent" />
              <AppText style={styles.principleText}>{text}</AppText>
            </View>
          ))}
          <Divider bold style={styles.divider} />
        </View>
        <SettingRow
          label="Open source"
          value="Licences"
          onPress={() => router.navigate('/settings/licences')}
        />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 18, paddingHorizontal: TEXT_MARGIN, paddingTop: 28 },
  icon: { width: 96, height: 96 },
  titles: { gap: 6, paddingBottom: 10 },
  principle: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  principleText: { flex: 1 },
  divider: { marginTop: 10 },
});

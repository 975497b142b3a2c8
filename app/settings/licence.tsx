import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { getLicenceParagraphs, LICENCE_ENTRIES } from '@/components/settings/licenceCatalog';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TEXT_MARGIN } from '@/theme/metrics';

export default function LicenceRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name?: string }>();
  const entry = LICENCE_ENTRIES.find((candidate) => candidate.name === name);
  if (!entry) return <NotFoundScreen />;

  return (
    <ScreenFrame title="Licence">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {entry.name}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {entry.licence}
          </AppText>
        </View>
        <Divider bold />
        {getLicenceParagraphs(entry).map((paragraph, index) => (
          <AppText key={index} variant="detail" selectable>
            {paragraph}
          </AppText>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: TEXT_MARGIN, paddingVertical: 16 },
  titles: { gap: 4 },
});

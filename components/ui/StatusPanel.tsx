import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { TEXT_MARGIN } from '@/theme/metrics';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface StatusPanelProps {
  icon: IconName;
  headline: string;
  message: string;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function StatusPanel({ icon, headline, message }: StatusPanelProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconBadge icon={icon} size={isCompact ? 80 : 112} />
      <View style={styles.texts}>
        <AppText variant="headline" role="heading">
          {headline}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 26,
    paddingHorizontal: TEXT_MARGIN,
    paddingBottom: 32,
  },
  texts: { gap: 8 },
});

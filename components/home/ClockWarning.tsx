import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useIsInForeground } from '@/hooks/useForeground';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { getClockWarningText } from './clockWarningText';

/** Checks the clock on each return to the foreground, where the user may have corrected it. */
export function ClockWarning(): ReactElement | null {
  const { clock } = useServices();
  const isInForeground = useIsInForeground();
  const warning = useMemo(
    () => (isInForeground ? getClockWarningText(clock.getClockStatus()) : null),
    [clock, isInForeground],
  );
  const openDateSettings = useOpenSystemSettings(() => clock.openDateSettings());
  if (!warning) return null;

  return (
    <View style={styles.container}>
      <Notice
        {...warning}
        icon="clock-alert-outline"
        action={{ label: 'Open date settings', onPress: openDateSettings }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});

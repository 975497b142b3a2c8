import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/AppIcon';
import { IconAction } from '@/components/ui/IconAction';
import { PillButton } from '@/components/ui/PillButton';
import { useDefaultTransport } from '@/contexts/DefaultTransportContext';
import { useTransportAvailability } from '@/contexts/TransportAvailabilityContext';
import { useColors } from '@/hooks/useColors';
import { useKeyActions } from '@/hooks/useKeyActions';
import { BUTTON_GAP, BUTTON_HEIGHT } from '@/theme/metrics';
import type { TransportKind } from '@/types/keyTransport';

const BUTTON_BY_TRANSPORT: Record<TransportKind, { icon: IconName; label: string }> = {
  nfc: { icon: 'contactless-payment', label: 'Use NFC' },
  reader: { icon: 'usb', label: 'Use card reader' },
};

interface ReadButtonsProps {
  /** Once a key has been read, the buttons share one line and leave the room to its accounts. */
  isRepeatRead: boolean;
  variant?: 'primary' | 'secondary';
}

export function ReadButtons({ isRepeatRead, variant = 'primary' }: ReadButtonsProps): ReactElement {
  const colors = useColors();
  const { readKey } = useKeyActions();
  const transport = useDefaultTransport();
  const otherTransport = transport === 'nfc' ? 'reader' : 'nfc';
  const isOtherAvailable = useTransportAvailability()[otherTransport] === 'available';
  const mainButton = {
    ...BUTTON_BY_TRANSPORT[transport],
    variant,
    onPress: () => void readKey(transport),
  };
  const otherButton = {
    ...BUTTON_BY_TRANSPORT[otherTransport],
    onPress: () => void readKey(otherTransport),
  };

  if (isRepeatRead) {
    return (
      <View style={styles.row}>
        <PillButton {...mainButton} label="Read key again" style={styles.wideButton} />
        {isOtherAvailable && (
          <IconAction
            {...otherButton}
            color="accent"
            style={[styles.roundButton, { backgroundColor: colors.container }]}
          />
        )}
      </View>
    );
  }
  return (
    <>
      <PillButton {...mainButton} label={transport === 'nfc' ? 'Read key' : mainButton.label} />
      {isOtherAvailable && <PillButton {...otherButton} variant="secondary" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: BUTTON_GAP },
  wideButton: { flex: 1 },
  roundButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
});

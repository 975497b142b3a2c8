import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HomeFrame } from '@/components/home/HomeFrame';
import { KeyAccounts } from '@/components/home/KeyAccounts';
import { ReadButtons } from '@/components/home/ReadButtons';
import { TapKeyHero } from '@/components/home/TapKeyHero';
import { PillButton } from '@/components/ui/PillButton';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useCodeList } from '@/contexts/CodeListContext';
import { useDefaultTransport } from '@/contexts/DefaultTransportContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTransportAvailability } from '@/contexts/TransportAvailabilityContext';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { useReadOnKeyPresented } from '@/hooks/useReadOnKeyPresented';

export default function CodesRoute(): ReactElement {
  const { nfc } = useServices().transports;
  const { codeList } = useCodeList();
  const transport = useDefaultTransport();
  const availability = useTransportAvailability()[transport];
  const openNfcSettings = useOpenSystemSettings(() => nfc.openSystemSettings());
  useReadOnKeyPresented();

  if (codeList && codeList.items.length > 0) {
    return (
      <HomeFrame footer={<ReadButtons isRepeatRead />}>
        <KeyAccounts key={codeList.keyId} codeList={codeList} />
      </HomeFrame>
    );
  }
  if (availability === 'disabled') {
    return (
      <HomeFrame footer={<PillButton label="Open NFC settings" onPress={openNfcSettings} />}>
        <StatusPanel
          icon="cellphone-nfc-off"
          headline="NFC is off"
          message="Turn on NFC so your phone can read your key."
        />
      </HomeFrame>
    );
  }
  if (availability === 'absent') {
    return (
      <HomeFrame>
        <StatusPanel
          icon="usb"
          headline="Plug in to get your codes"
          message="This phone has no NFC. Attach a card reader."
        />
      </HomeFrame>
    );
  }
  if (codeList) {
    const footer = (
      <>
        <PillButton label="Add account" icon="plus" onPress={() => router.navigate('/add')} />
        <ReadButtons isRepeatRead variant="secondary" />
      </>
    );
    return (
      <HomeFrame footer={footer}>
        <StatusPanel
          icon="key-plus"
          headline="Ready for your first account"
          message="This key has no accounts yet. Tap + to add one."
        />
      </HomeFrame>
    );
  }
  return (
    <HomeFrame footer={<ReadButtons isRepeatRead={false} />}>
      <TapKeyHero transport={transport} />
    </HomeFrame>
  );
}

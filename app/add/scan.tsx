import { type ReactElement, useCallback, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { OtherMethodButtons } from '@/components/add/OtherMethodButtons';
import { QrScanner } from '@/components/add/QrScanner';
import { PillButton } from '@/components/ui/PillButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { SystemBars } from '@/components/ui/SystemBars';
import { useServices } from '@/contexts/ServicesContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useOnBackground } from '@/hooks/useForeground';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { PAPER_THEMES } from '@/theme/paperThemes';

export default function ScanQrRoute(): ReactElement {
  const { camera } = useServices();
  const permission = useCameraPermission();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);
  // Another app may have held the camera, so a return to the app tries it again.
  useOnBackground(useCallback(() => setIsCameraAvailable(true), []));
  const openSettings = useOpenSystemSettings(() => camera.openSystemSettings());

  if (permission === 'denied') {
    const footer = (
      <>
        <PillButton label="Open settings" onPress={openSettings} />
        <OtherMethodButtons />
      </>
    );
    return (
      <ScreenFrame title="Scan QR" footer={footer}>
        <StatusPanel
          icon="camera-off-outline"
          headline="Camera access denied"
          message="Allow the camera in Settings to scan setup codes, or add the account another way."
        />
      </ScreenFrame>
    );
  }

  if (!isCameraAvailable) {
    return (
      <ScreenFrame title="Scan QR" footer={<OtherMethodButtons />}>
        <StatusPanel
          icon="camera-off-outline"
          headline="No camera available"
          message="Paste the setup link, or enter the secret yourself."
        />
      </ScreenFrame>
    );
  }

  // A viewfinder is dark in both themes.
  return (
    <ThemeProvider theme={PAPER_THEMES.dark.screen}>
      <SystemBars />
      <QrScanner
        hasPermission={permission === 'granted'}
        onCameraUnavailable={() => setIsCameraAvailable(false)}
      />
    </ThemeProvider>
  );
}

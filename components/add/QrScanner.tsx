import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAccountForm } from '@/contexts/AccountFormContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsInForeground } from '@/hooks/useForeground';
import { useTransientValue } from '@/hooks/useTransientValue';
import { hasOtpauthScheme, parseOtpauthUri } from '@/oath/otpauthUri';

import { OtherMethodButtons } from './OtherMethodButtons';
import { type ScanRefusal, Viewfinder } from './Viewfinder';

const REFUSAL_DURATION_MS = 3_000;

interface QrScannerProps {
  hasPermission: boolean;
  onCameraUnavailable(): void;
}

export function QrScanner({ hasPermission, onCameraUnavailable }: QrScannerProps): ReactElement {
  const { camera, haptics } = useServices();
  const { loadDraft } = useAccountForm();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [{ hasTorch }, setCapabilities] = useState({ hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [refusal, showRefusal] = useTransientValue<ScanRefusal>();
  // Scan events repeat, and several can arrive before the next render.
  const hasAcceptedCode = useRef(false);

  function handleScannedCode(text: string): void {
    if (hasAcceptedCode.current) return;
    const result = parseOtpauthUri(text);
    if (!result.ok) {
      const detail = hasOtpauthScheme(text) ? result.message : undefined;
      showRefusal({ title: 'Not an authenticator setup code', detail }, REFUSAL_DURATION_MS);
      return;
    }
    hasAcceptedCode.current = true;
    haptics.playHaptic('success');
    loadDraft(result.draft);
    router.replace('/add/confirm');
  }

  const torchAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: isTorchOn ? 'Turn torch off' : 'Turn torch on',
    onPress: () => setIsTorchOn(!isTorchOn),
  } as const;

  return (
    <ScreenFrame
      title="Scan QR"
      trailingAction={hasTorch ? torchAction : undefined}
      footer={<OtherMethodButtons />}
    >
      <Viewfinder refusal={refusal}>
        {hasPermission && (
          <camera.CameraView
            isActive={isFocused && isInForeground}
            isTorchOn={isTorchOn}
            onCameraReady={setCapabilities}
            onCameraUnavailable={onCameraUnavailable}
            onCodeScanned={handleScannedCode}
          />
        )}
      </Viewfinder>
    </ScreenFrame>
  );
}

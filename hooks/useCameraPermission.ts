import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks once, and checks again when the user returns, possibly from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission>(() =>
    camera.hasPermission() ? 'granted' : 'pending',
  );

  useEffect(() => {
    const applyPermissionResult = (isGranted: boolean): void =>
      setPermission(isGranted ? 'granted' : 'denied');
    if (!camera.hasPermission())
      camera.requestPermission().then(applyPermissionResult, () => applyPermissionResult(false));
    return lifecycle.subscribeToForeground((isInForeground) => {
      if (isInForeground) applyPermissionResult(camera.hasPermission());
    });
  }, [camera, lifecycle]);

  return permission;
}

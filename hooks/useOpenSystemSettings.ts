import { useToast } from '@/contexts/ToastContext';

/** Wraps a service call that opens a page of the phone's settings, which some phones lack. */
export function useOpenSystemSettings(openSettings: () => Promise<void>): () => void {
  const { showToast } = useToast();
  return () =>
    void openSettings().catch(() =>
      showToast({
        title: 'Could not open settings',
        detail: 'Use your phone’s Settings app',
        isError: true,
      }),
    );
}

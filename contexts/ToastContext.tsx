import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTransientValue } from '@/hooks/useTransientValue';

const TOAST_DURATION_MS = 2_500;
const ERROR_TOAST_DURATION_MS = 5_000;

export interface ToastMessage {
  title: string;
  detail?: string;
  isError?: boolean;
}

interface ToastActions {
  showToast(message: ToastMessage): void;
}

// Two contexts, so that a toast does not render the components that only show one.
const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastMessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, showMessage] = useTransientValue<ToastMessage>();
  const actions = useMemo<ToastActions>(
    () => ({
      showToast(newMessage) {
        const { title, detail, isError } = newMessage;
        showMessage(newMessage, isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS);
        AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
      },
    }),
    [showMessage],
  );

  return (
    <ToastActionsContext value={actions}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useToastMessage(): ToastMessage | null {
  return use(ToastMessageContext);
}

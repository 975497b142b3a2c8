import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { getSystemSheetText } from '@/components/prompt/promptText';
import { useOnBackground } from '@/hooks/useForeground';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { OperationRunner } from '@/oath/runner/operationRunner';
import type { OperationState } from '@/oath/runner/operationState';

import { useServices } from './ServicesContext';

const OperationContext = createContext<OperationRunner | null>(null);

export function OperationProvider({ children }: PropsWithChildren): ReactElement {
  const { transports } = useServices();
  const [runner] = useState(() => new OperationRunner(transports, getSystemSheetText));

  useOnBackground(runner.resetRunner);
  useEffect(() => runner.resetRunner, [runner]);

  return <OperationContext value={runner}>{children}</OperationContext>;
}

export function useOperationRunner(): OperationRunner {
  return useRequiredContext(OperationContext, 'OperationProvider');
}

export function useOperationState(): OperationState {
  const runner = useOperationRunner();
  return useSyncExternalStore(runner.subscribe, runner.getState);
}

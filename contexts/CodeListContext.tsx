import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useReducer,
} from 'react';

import { useOnBackground } from '@/hooks/useForeground';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type CodeList, type CodeListEvent, reduceCodeList } from '@/oath/codeList';

interface CodeListContextValue {
  /** Null until a key is read, and again after the app goes to the background. */
  codeList: CodeList | null;
  dispatchListEvent(event: CodeListEvent): void;
}

const CodeListContext = createContext<CodeListContextValue | null>(null);

export function CodeListProvider({ children }: PropsWithChildren): ReactElement {
  const [codeList, dispatchListEvent] = useReducer(reduceCodeList, null);
  const value = useMemo(() => ({ codeList, dispatchListEvent }), [codeList]);

  useOnBackground(useCallback(() => dispatchListEvent({ type: 'cleared' }), []));

  return <CodeListContext value={value}>{children}</CodeListContext>;
}

export function useCodeList(): CodeListContextValue {
  return useRequiredContext(CodeListContext, 'CodeListProvider');
}

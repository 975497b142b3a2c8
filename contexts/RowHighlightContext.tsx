import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTransientValue } from '@/hooks/useTransientValue';

const DURATION_MS_BY_REASON = { copied: 1_000, saved: 3_000 };

export type HighlightReason = keyof typeof DURATION_MS_BY_REASON;

export interface RowHighlight {
  credentialId: string;
  reason: HighlightReason;
}

interface RowHighlightContextValue {
  highlight: RowHighlight | null;
  highlightRow(highlight: RowHighlight): void;
}

const RowHighlightContext = createContext<RowHighlightContextValue | null>(null);

export function RowHighlightProvider({ children }: PropsWithChildren): ReactElement {
  const [highlight, showHighlight] = useTransientValue<RowHighlight>();
  const highlightRow = useCallback(
    (newHighlight: RowHighlight) =>
      showHighlight(newHighlight, DURATION_MS_BY_REASON[newHighlight.reason]),
    [showHighlight],
  );
  const value = useMemo(() => ({ highlight, highlightRow }), [highlight, highlightRow]);

  return <RowHighlightContext value={value}>{children}</RowHighlightContext>;
}

export function useRowHighlight(): RowHighlightContextValue {
  return useRequiredContext(RowHighlightContext, 'RowHighlightProvider');
}

import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

interface ModalLayerContextValue {
  openModalCount: number;
  setOpenModalCount(update: (count: number) => number): void;
}

const ModalLayerContext = createContext<ModalLayerContextValue | null>(null);

/** Counts open sheets and dialogs, because TalkBack reaches whatever is not explicitly hidden. */
export function ModalLayerProvider({ children }: PropsWithChildren): ReactElement {
  const [openModalCount, setOpenModalCount] = useState(0);
  const value = useMemo(() => ({ openModalCount, setOpenModalCount }), [openModalCount]);
  return <ModalLayerContext value={value}>{children}</ModalLayerContext>;
}

/** Marks the calling sheet or dialog as open. */
export function useModalLayer(isOpen = true): void {
  const { setOpenModalCount } = useRequiredContext(ModalLayerContext, 'ModalLayerProvider');
  useEffect(() => {
    if (!isOpen) return;
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [isOpen, setOpenModalCount]);
}

export function useIsModalOpen(): boolean {
  return useRequiredContext(ModalLayerContext, 'ModalLayerProvider').openModalCount > 0;
}

import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { MODAL_DISMISSAL_MS } from '@/components/ui/Overlay';
import { useIsModalOpen } from '@/hooks/useOpenModals';

/** Mounts a modal that no tap opened, once its screen is focused and no other modal is open. */
export function DeferredModal({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isModalOpen = useIsModalOpen();
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    if (!isFocused || isModalOpen) return;
    const timer = setTimeout(() => setHasOpened(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isModalOpen]);

  return hasOpened && children;
}

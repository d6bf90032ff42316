import { useEffect } from 'react';
import { create } from 'zustand';

/** iOS presents one modal at a time, so a modal that opens by itself waits for this count to be 0. */
const useOpenModalCount = create<number>(() => 0);

/** Counts the calling component as an open modal while `isOpen` is true. */
export function useModalRegistration(isOpen: boolean = true): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenModalCount.setState((count) => count + 1);
    return () => useOpenModalCount.setState((count) => count - 1);
  }, [isOpen]);
}

export function useIsModalOpen(): boolean {
  return useOpenModalCount((count) => count > 0);
}

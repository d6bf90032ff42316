import { useStore } from 'zustand';

import { showSaveError } from '@/lib/toast';

import { useStores } from './useAppContext';

interface TutorialSettings {
  isLeftHanded: boolean;
  toggleLeftHanded(): void;
}

export function useTutorialSettings(): TutorialSettings {
  const { learnSettings } = useStores();
  const isLeftHanded = useStore(learnSettings, (state) => state.isLeftHanded);
  return {
    isLeftHanded,
    toggleLeftHanded() {
      learnSettings
        .saveState({ isLeftHanded: !isLeftHanded })
        .catch(showSaveError);
    },
  };
}

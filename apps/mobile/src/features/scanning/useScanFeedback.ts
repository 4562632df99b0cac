import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScanOutcome } from '@/platform/services';
import { useServices } from '@/platform/ServicesContext';
import { usePreferences } from '@/state/AppStoresContext';

interface RecentScan {
  outcome: ScanOutcome | null;
}

/** A store, so that a scan renders the viewfinder's frame and not the whole scanner. */
export type RecentScanStore = StoreApi<RecentScan>;

interface ScanFeedbackControls {
  recentScanStore: RecentScanStore;
  playFeedback: (outcome: ScanOutcome) => void;
}

export function useScanFeedback(): ScanFeedbackControls {
  const { scanFeedback } = useServices();
  const { isScanSoundOn } = usePreferences();
  const [recentScanStore] = useState(() => createStore<RecentScan>(() => ({ outcome: null })));

  return {
    recentScanStore,
    playFeedback: (outcome) => {
      scanFeedback.playHaptic(outcome);
      if (isScanSoundOn) scanFeedback.playSound(outcome);
      recentScanStore.setState({ outcome });
    },
  };
}

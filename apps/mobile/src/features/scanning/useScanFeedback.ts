import { useEffect, useState } from 'react';
import type { ScanOutcome } from '@/platform/services';
import { useServices } from '@/platform/ServicesContext';
import { usePreferences } from '@/state/AppStoresContext';

const FRAME_HIGHLIGHT_MS = 700;

interface ScanFeedbackControls {
  /** The outcome that the viewfinder's frame shows, for a moment after each scan. */
  recentOutcome: ScanOutcome | null;
  playFeedback: (outcome: ScanOutcome) => void;
}

export function useScanFeedback(): ScanFeedbackControls {
  const { scanFeedback } = useServices();
  const { isScanSoundOn } = usePreferences();
  const [recentScan, setRecentScan] = useState<{ outcome: ScanOutcome } | null>(null);

  useEffect(() => {
    if (!recentScan) return;
    const timer = setTimeout(() => setRecentScan(null), FRAME_HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [recentScan]);

  return {
    recentOutcome: recentScan?.outcome ?? null,
    playFeedback: (outcome) => {
      scanFeedback.playHaptic(outcome);
      if (isScanSoundOn) scanFeedback.playSound(outcome);
      setRecentScan({ outcome });
    },
  };
}

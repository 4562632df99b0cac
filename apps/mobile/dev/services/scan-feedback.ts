import type { ScanFeedback } from '@/platform/services';
import errorSoundUrl from '../../assets/sounds/scan_error.wav';
import successSoundUrl from '../../assets/sounds/scan_success.wav';
import type { DeviceStore } from '../device/device-store';

const SOUND_URLS = { success: successSoundUrl, error: errorSoundUrl };

export function createScanFeedback(store: DeviceStore): ScanFeedback {
  return {
    playHaptic: (outcome) => store.setState(({ haptics }) => ({ haptics: [...haptics, outcome] })),
    playSound(outcome) {
      // Playback fails on a computer without an audio device.
      new Audio(SOUND_URLS[outcome]).play().catch(console.warn);
    },
  };
}

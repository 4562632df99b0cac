import type { ScanFeedback } from '@/platform/services';
import errorSoundUrl from '../../assets/sounds/scan_error.wav';
import successSoundUrl from '../../assets/sounds/scan_success.wav';

const SOUND_URLS = { success: successSoundUrl, error: errorSoundUrl };

export const scanFeedback: ScanFeedback = {
  playHaptic: () => undefined,
  playSound(outcome) {
    // Playback fails on a computer without an audio device.
    new Audio(SOUND_URLS[outcome]).play().catch(console.warn);
  },
};

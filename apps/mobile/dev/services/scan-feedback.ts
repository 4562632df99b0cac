import type { ScanFeedback } from '@/platform/services';
import errorSoundUrl from '../../assets/sounds/scan_error.wav';
import successSoundUrl from '../../assets/sounds/scan_success.wav';

// Loaded once, as on a phone. An element per scan slows a long count with garbage collection.
const sounds = { success: new Audio(successSoundUrl), error: new Audio(errorSoundUrl) };

export const scanFeedback: ScanFeedback = {
  playHaptic: () => undefined,
  playSound(outcome) {
    sounds[outcome].currentTime = 0;
    // Playback fails on a computer without an audio device.
    sounds[outcome].play().catch(console.warn);
  },
};

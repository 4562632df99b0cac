import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { ScanFeedback } from '../services';

const HAPTIC_TYPES = { success: 'notificationSuccess', error: 'notificationError' } as const;

export function createScanFeedback(): ScanFeedback {
  // Ambient sounds respect silent mode. They mix with other audio on iOS, where `mixWithOthers`
  // would add an option that the category rejects. Android mixes only with `mixWithOthers`.
  const mixWithOthers = Platform.OS === 'android';
  Sound.setCategory('Ambient', mixWithOthers);

  const sounds = {
    success: new Sound('scan_success.wav', Sound.MAIN_BUNDLE),
    error: new Sound('scan_error.wav', Sound.MAIN_BUNDLE),
  };
  return {
    playHaptic: (outcome) => trigger(HAPTIC_TYPES[outcome], { enableVibrateFallback: true }),
    playSound: (outcome) => sounds[outcome].play(),
  };
}

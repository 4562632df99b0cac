import type { KeepAwake, ScanFeedback, ScanOutcome, SplashScreen } from '@/platform/services';

export interface FakeScanFeedback extends ScanFeedback {
  haptics: ScanOutcome[];
  sounds: ScanOutcome[];
}

export interface FakeKeepAwake extends KeepAwake {
  isActive: () => boolean;
}

export interface FakeSplashScreen extends SplashScreen {
  isVisible: () => boolean;
}

export function createFakeScanFeedback(): FakeScanFeedback {
  const haptics: ScanOutcome[] = [];
  const sounds: ScanOutcome[] = [];
  return {
    haptics,
    sounds,
    playHaptic: (outcome) => void haptics.push(outcome),
    playSound: (outcome) => void sounds.push(outcome),
  };
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}

export function createFakeSplashScreen(): FakeSplashScreen {
  let isVisible = true;
  return {
    async hide() {
      isVisible = false;
    },
    isVisible: () => isVisible,
  };
}

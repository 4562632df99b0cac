import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import { createScanFeedback } from '@/platform/native/scan-feedback';

const mockPlayFile = jest.fn();

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-sound', () => {
  function MockSound(fileName: string) {
    return { play: () => mockPlayFile(fileName) };
  }
  MockSound.setCategory = jest.fn();
  return MockSound;
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('triggers the %s haptic', (outcome, expectedType) => {
  createScanFeedback().playHaptic(outcome);

  expect(trigger).toHaveBeenCalledWith(expectedType, { enableVibrateFallback: true });
});

it.each([
  ['success', 'scan_success.wav'],
  ['error', 'scan_error.wav'],
] as const)('plays the %s sound', (outcome, expectedFileName) => {
  createScanFeedback().playSound(outcome);

  expect(mockPlayFile).toHaveBeenCalledWith(expectedFileName);
});

it.each([
  ['ios', false],
  ['android', true],
] as const)(
  'selects the audio category that mixes with other audio on %s',
  (platform, expectedOption) => {
    jest.replaceProperty(Platform, 'OS', platform);

    createScanFeedback();

    expect(Sound.setCategory).toHaveBeenCalledWith('Ambient', expectedOption);
  },
);

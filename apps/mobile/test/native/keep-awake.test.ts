import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from '@/platform/native/keep-awake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('disables the screen timeout on activate', () => {
  keepAwake.activate();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('restores the screen timeout on deactivate', () => {
  keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

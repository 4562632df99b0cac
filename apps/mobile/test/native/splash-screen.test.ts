import BootSplash from 'react-native-bootsplash';
import { splashScreen } from '@/platform/native/splash-screen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('hides the splash screen with a fade', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

import { NativeModules } from 'react-native';
import { resolveApiUrl } from '@/platform/native/api-url';

it('returns the configured URL without its trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///Spineout.app/main.jsbundle', 'http://localhost:3000'],
])('maps the debug bundle URL %s to %s', (scriptURL, expectedApiUrl) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

  expect(resolveApiUrl(undefined)).toBe(expectedApiUrl);
});

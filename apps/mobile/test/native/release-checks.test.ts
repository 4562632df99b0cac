import { findForbiddenModules } from '../../scripts/forbidden-modules';
import { assertReleaseApiUrl } from '../../scripts/release-api-url';

describe('assertReleaseApiUrl', () => {
  it('accepts an HTTPS URL', () => {
    expect(() => assertReleaseApiUrl('https://api.example.com')).not.toThrow();
  });

  it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
    'rejects %s',
    (apiUrl) => {
      expect(() => assertReleaseApiUrl(apiUrl)).toThrow('SPINEOUT_API_URL must be an https:// URL');
    },
  );
});

describe('findForbiddenModules', () => {
  it.each([
    'apps/mobile/dev/main.ts',
    'apps/mobile/test/fakes/fake-camera.ts',
    'packages/logic/test/builders.ts',
    'apps/server/src/app.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/react-native-screens/src/components/Screen.web.tsx',
  ])('reports %s', (modulePath) => {
    expect(findForbiddenModules([modulePath])).toEqual([modulePath]);
  });

  it('allows app source and native packages', () => {
    expect(
      findForbiddenModules(['apps/mobile/src/App.tsx', 'node_modules/react-native/index.js']),
    ).toEqual([]);
  });
});

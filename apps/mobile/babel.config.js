const { assertReleaseApiUrl } = require('./scripts/release-api-url');

module.exports = (api) => {
  // Metro uses the production environment for every release bundle, from Xcode or Gradle too.
  if (api.env('production')) assertReleaseApiUrl(process.env.SPINEOUT_API_URL);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', { cwd: __dirname, alias: { '@': './src' }, extensions: ['.ts', '.tsx'] }],
      ['transform-inline-environment-variables', { include: ['SPINEOUT_API_URL'] }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';

const nonProductionImports = {
  regex: '(^|/)(dev|test|server)/|^react-dom|^react-native-web',
  message: 'App source must not import dev/, test/, server source or web packages.',
};

const nativePackageImports = {
  group: [
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-bootsplash',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera*',
    '**/platform/native/*',
  ],
  message: 'Only src/platform/native/ imports native packages. Call useServices() instead.',
};

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Define colors in src/theme/.',
};

const unsupportedHermesSyntax = [
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|supportedValuesOf)$/]',
  'MemberExpression[object.name="AbortSignal"][property.name=/^(timeout|any)$/]',
  'MemberExpression[property.name="formatToParts"]',
  'Property[key.name=/^(signDisplay|notation)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this API on iOS or Android.' }));

/** Forbids the `directories` of src/ to import from `forbiddenDirectories`. */
function restrictLayerImports(directories, forbiddenDirectories) {
  const layerImports = {
    regex: `^(@|(\\.\\./)*\\.\\.)/(${forbiddenDirectories.join('|')})(/|$)`,
    message: 'Imports point from screens to features to components, sync, database and api.',
  };
  return {
    files: directories.map((directory) => `${APP_SOURCE}/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [nonProductionImports, nativePackageImports, layerImports] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['apps/server/', '**/dist/', '**/build/', `${APP_SOURCE}/api/generated.ts`]),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation is typed through an empty interface in a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['packages/logic/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$|uuid$|papaparse$)',
              message: 'Import only zod, uuid and papaparse.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', ...unsupportedHermesSyntax],
    },
  },
  {
    files: [`${APP_SOURCE}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [nonProductionImports, nativePackageImports] },
      ],
      'no-restricted-syntax': ['error', colorLiteralSyntax, ...unsupportedHermesSyntax],
    },
  },
  restrictLayerImports(['features'], ['screens']),
  restrictLayerImports(['components', 'theme'], ['screens', 'features', 'sync', 'database', 'api']),
  restrictLayerImports(['sync', 'database', 'api', 'state'], ['screens', 'features', 'components']),
  restrictLayerImports(
    ['platform'],
    ['screens', 'features', 'components', 'sync', 'database', 'api'],
  ),
  {
    files: [`${APP_SOURCE}/platform/native/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [nonProductionImports] }] },
  },
  {
    files: [`${APP_SOURCE}/theme/**`],
    rules: { 'no-restricted-syntax': ['error', ...unsupportedHermesSyntax] },
  },
);

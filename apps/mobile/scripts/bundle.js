// Builds the release JavaScript bundles as Xcode and Gradle do, and checks their contents.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { findForbiddenModules } = require('./forbidden-modules');

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_ROOT = path.resolve(MOBILE_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');

// These bundles are never installed, so a reserved domain serves as the default address.
const API_URL = process.env.SPINEOUT_API_URL ?? 'https://api.spineout.example';

const HERMESC_PATHS_BY_HOST = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
};

function buildBundle(platform, bundlePath) {
  const cliArguments = [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('react-native', cliArguments, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, SPINEOUT_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertProductionModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map((source) => path.relative(REPOSITORY_ROOT, source));
  const forbiddenModules = findForbiddenModules(modulePaths);
  if (forbiddenModules.length > 0) {
    throw new Error(`${bundlePath} contains forbidden modules:\n${forbiddenModules.join('\n')}`);
  }
  console.log(`  ${sources.length} modules, none for development, tests or the web`);
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_PATHS_BY_HOST)) {
    console.log(`  Bytecode not compiled: hermes-compiler has no executable for ${host}`);
    return;
  }
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS_BY_HOST[host]}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`  ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  console.log(`Bundling for ${platform}`);
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  assertProductionModules(bundlePath);
  compileBytecode(bundlePath);
}

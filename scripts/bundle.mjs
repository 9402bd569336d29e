// Builds both release bundles with the steps and flags of the Gradle and Xcode builds.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;
const BUNDLE_NAMES = { android: 'index.android.bundle', ios: 'main.jsbundle' };
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function formatSize(sizeBytes) {
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function bundleJavaScript(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath, bytecodePath) {
  runCommand(path.resolve(HERMESC_PATHS[process.platform]), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  // hermesc maps bytecode to the bundle; the composed map leads to the source files.
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/compose-source-maps.js',
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    '-o',
    `${bytecodePath}.map`,
  ]);
}

function findDevSources(sourceMapPath) {
  const devDirectoryPrefix = path.resolve('dev') + path.sep;
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.filter(source =>
    path.resolve(source).startsWith(devDirectoryPrefix),
  );
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const [platform, bundleName] of Object.entries(BUNDLE_NAMES)) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, bundleName);
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`${bundlePath}: ${formatSize(statSync(bundlePath).size)}`);
  console.log(`${bytecodePath}: ${formatSize(bytecodeBytes)}`);

  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    reportFailure(`${bytecodePath} exceeds ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
  for (const source of findDevSources(`${bundlePath}.map`)) {
    reportFailure(`${bundlePath} contains the development file ${source}`);
  }
}

// Builds the Android and iOS release bundles into build/release/ and checks them. It needs no platform SDK.
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/release';
const MAX_BUNDLE_BYTES = 5_000_000;
const API_URL = process.env.LISAN_API_URL ?? 'https://lisan.invalid';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const bytecodePath = compileBundle(bundlePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
  for (const failure of [
    ...checkBundle(bundlePath),
    ...checkAutolinking(platform),
  ]) {
    console.error(`${platform}: ${failure}`);
    process.exitCode = 1;
  }
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runProgram('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

/** Returns one message for each failure. */
function checkBundle(bundlePath) {
  const failures = readJson(`${bundlePath}.map`)
    .sources.map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => sourcePath.startsWith('dev/'))
    .map(sourcePath => `the bundle contains ${sourcePath}`);
  const bundle = readFileSync(bundlePath);
  if (bundle.length >= MAX_BUNDLE_BYTES) {
    failures.push(
      `the bundle has ${bundle.length} bytes, and the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  if (!bundle.includes(API_URL)) {
    failures.push(`the bundle does not contain LISAN_API_URL (${API_URL})`);
  }
  return failures;
}

/** Runs the autolinking tool of settings.gradle and the Podfile, and returns one message for each failure. */
function checkAutolinking(platform) {
  const runAutolinking = command =>
    JSON.parse(
      runProgram('node_modules/.bin/expo-modules-autolinking', [
        command,
        '--json',
        `--platform=${platform}`,
      ]),
    );
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    // Expo also lists a package in which it finds no module, and then nothing registers that package.
    ...runAutolinking('resolve')
      .modules.filter(hasExpoModule)
      .map(({ packageName }) => packageName),
  ];
  return Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => !linkedNames.includes(name))
    .map(name => `${name} is not autolinked`);
}

function hasExpoModule(expoPackage) {
  // Android groups a package's modules by Gradle project.
  const projects = expoPackage.projects ?? [expoPackage];
  return projects.some(({ modules }) => modules.length > 0);
}

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(
    fileName => PLATFORMS.includes(fileName) || fileName.endsWith('.podspec'),
  );
}

/** Returns the program's standard output, and throws if its exit code is not 0. */
function runProgram(programPath, programArguments) {
  return execFileSync(programPath, programArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      LISAN_API_URL: API_URL,
    },
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

// Real models and evaluation text for tests and benchmarks. The models are the development server's.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeFiles } from '../fakes/files';
import { createFakeOnnxRuntime } from '../fakes/onnxRuntime';

const SERVER_DIRECTORY = path.resolve('server');
const FLORES_DIRECTORY = path.resolve('../shared/eval/flores');

let modelDirectories;

/** Runs a Python module of the server with `input` as JSON, and returns its parsed output. */
export function runServerModule(moduleArguments, input = null) {
  const output = execFileSync(
    `${SERVER_DIRECTORY}/.venv/bin/python`,
    ['-X', 'utf8', '-m', ...moduleArguments],
    {
      cwd: SERVER_DIRECTORY,
      input: JSON.stringify(input),
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return JSON.parse(output);
}

/** Returns the server's directory for `direction`, such as `en-tr`, or undefined if this machine lacks the model. */
export function findModelDirectory(direction) {
  modelDirectories ??= runServerModule(['dev.device_models', 'list']);
  return modelDirectories[direction];
}

/** Returns the bytes, by file name, of the files that a pack holds for `direction`. */
export function readDeviceFiles(direction) {
  const directory = mkdtempSync(path.join(tmpdir(), 'lisan-model-'));
  try {
    const names = runServerModule([
      'dev.device_models',
      'export',
      direction,
      directory,
    ]);
    return Object.fromEntries(
      names.map(name => [
        name,
        new Uint8Array(readFileSync(path.join(directory, name))),
      ]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the adapters for `loadTranslationModel`, with each direction's files in `/<direction>`. */
export function createEngineAdapters(directions) {
  const entries = directions.flatMap(direction =>
    Object.entries(readDeviceFiles(direction)).map(([name, bytes]) => [
      `/${direction}/${name}`,
      bytes,
    ]),
  );
  const files = createFakeFiles({ contents: new Map(entries) });
  return { files, onnxRuntime: createFakeOnnxRuntime({ files }) };
}

export function readFloresSentences(language) {
  return readFileSync(`${FLORES_DIRECTORY}/${language}.txt`, 'utf8')
    .trimEnd()
    .split('\n');
}

/** Like `describe`, for tests that need the real models of `directions`. */
export function describeWithModels(directions, name, defineTests) {
  const missingDirections = directions.filter(
    direction => !findModelDirectory(direction),
  );
  const languages = new Set(
    missingDirections.map(direction => direction.replace(/^en-|-en$/, '')),
  );
  const remedy = `run \`poetry -C server run python -m dev install-models ${[...languages].join(' ')}\``;
  describeIfAvailable(
    missingDirections.length === 0,
    `no ${missingDirections.join(', ')} model: ${remedy}`,
    name,
    defineTests,
  );
}

/** Like `describe`, for tests that need the FLORES sentences. */
export function describeWithFlores(name, defineTests) {
  const reason = `no FLORES-200 devtest files: copy them to ${FLORES_DIRECTORY}/<language code>.txt`;
  describeIfAvailable(existsSync(FLORES_DIRECTORY), reason, name, defineTests);
}

function describeIfAvailable(isAvailable, reason, name, defineTests) {
  if (isAvailable) {
    describe(name, defineTests);
  } else if (process.env.REQUIRE_MODELS === '1') {
    test(name, () => expect(reason).toBeUndefined());
  } else {
    process.stderr.write(`Skipped "${name}": ${reason}\n`);
    // eslint-disable-next-line jest/no-disabled-tests
    describe.skip(name, defineTests);
  }
}

// `npm run dev`: prepares the server, then runs it with Metro and the browser preview until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

const PORTS = { api: 8000, metro: 8081, preview: 5173 };
const SERVER_DIRECTORY = 'server';
const STEP_TIMEOUT_MS = 180_000;

const pythonPath = findServerPython();
await checkPorts();
if (!runServerCommand('prepare-database')) {
  exitWithError('The database could not be prepared.');
}
const hasRedis = runOptionalStep(
  'check-redis',
  'Without Redis there are no background jobs and no rate limits.',
);
runOptionalStep(
  'check-tesseract',
  'Text recognition is unavailable for those languages.',
);
runOptionalStep('refresh-rates', 'The currency converter has no new rates.');
if (
  runOptionalStep(
    'install-models tr',
    'Without models, only phrasebook and glossary texts are translated.',
  )
) {
  runOptionalStep('build-packs en', 'There is no offline pack to download.');
}

console.log(`
Browser preview  http://127.0.0.1:${PORTS.preview}
API docs         http://127.0.0.1:${PORTS.api}/docs
Metro            http://127.0.0.1:${PORTS.metro}  (for npm run android and npm run ios)
`);

const { result } = concurrently(
  [
    describeServerProcess(
      'api',
      `uvicorn --factory dev.app:create_dev_app --port ${PORTS.api} --reload --reload-dir lisan`,
    ),
    hasRedis &&
      describeServerProcess(
        'worker',
        'dev celery worker --beat --concurrency 2',
      ),
    describeServerProcess('packs', 'dev build-packs --all'),
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${PORTS.metro} --no-interactive`,
    },
    {
      name: 'preview',
      command: `wait-on http-get://127.0.0.1:${PORTS.api}/health && vite --config dev/preview/vite.config.mjs --port ${PORTS.preview} --clearScreen false`,
    },
  ].filter(Boolean),
  { prefix: 'name', prefixColors: 'auto', killOthersOn: ['failure'] },
);
await result.catch(() =>
  exitWithError('A process failed. Its output is above.'),
);

function findServerPython() {
  const { error, status, stdout } = spawnSync(
    'poetry',
    ['env', 'info', '--executable'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  if (error) {
    exitWithError(
      'Poetry is missing. Install Python 3.11 or later, and Poetry 2.2 or later.',
    );
  }
  const executablePath = stdout.trim();
  if (
    status !== 0 ||
    spawnSync(executablePath, ['-c', 'import lisan']).status !== 0
  ) {
    exitWithError(
      "The server's packages are missing. Run `poetry -C server install`.",
    );
  }
  return executablePath;
}

async function checkPorts() {
  for (const [name, port] of Object.entries(PORTS)) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch(() =>
      exitWithError(`Port ${port}, for the ${name} process, is in use.`),
    );
    server.close();
  }
}

function runOptionalStep(command, consequence) {
  const hasSucceeded = runServerCommand(command);
  if (!hasSucceeded) {
    console.warn(`Warning: ${consequence}`);
  }
  return hasSucceeded;
}

function runServerCommand(command) {
  const options = {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    timeout: STEP_TIMEOUT_MS,
  };
  return (
    spawnSync(pythonPath, ['-m', 'dev', ...command.split(' ')], options)
      .status === 0
  );
}

function describeServerProcess(name, moduleCommand) {
  return {
    name,
    command: `"${pythonPath}" -m ${moduleCommand}`,
    cwd: SERVER_DIRECTORY,
  };
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

// `npm run dev`: prepares the server, then runs it with Metro and the browser preview until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

const PORTS = { api: 8000, metro: 8081, preview: 5173 };
const PREPARATION_TIMEOUT_MS = 180_000;
const SERVER_COMMAND = 'poetry -C server run python -m dev';

await checkPrerequisites();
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

const commands = {
  api: `poetry -C server run uvicorn --factory dev.app:create_dev_app --port ${PORTS.api} --reload --reload-dir lisan`,
  ...(hasRedis && {
    worker: `${SERVER_COMMAND} celery worker --beat --concurrency 2`,
  }),
  packs: `${SERVER_COMMAND} build-packs --all`,
  metro: `react-native start --host 127.0.0.1 --port ${PORTS.metro} --no-interactive`,
  preview: `vite --config dev/preview/vite.config.mjs --port ${PORTS.preview} --clearScreen false`,
};
const { result } = concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command })),
  { prefix: 'name', prefixColors: 'auto', killOthersOn: ['failure'] },
);
await result.catch(() =>
  exitWithError('A process failed. Its output is above.'),
);

async function checkPrerequisites() {
  if (!runCommand('poetry --version', 'ignore')) {
    exitWithError(
      'Poetry is missing. Install Python 3.11 or later, and Poetry 2.2 or later.',
    );
  }
  if (
    !runCommand(`${SERVER_COMMAND} --help`, ['ignore', 'ignore', 'inherit'])
  ) {
    exitWithError(
      "The server's packages are missing. Run `poetry -C server install`.",
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch(() =>
      exitWithError(`Port ${port}, for the ${name} process, is in use.`),
    );
    server.close();
  }
  if (!runCommand(`${SERVER_COMMAND} prepare-database`, 'inherit')) {
    exitWithError('The database could not be prepared.');
  }
}

function runOptionalStep(subcommand, consequence) {
  const hasSucceeded = runCommand(`${SERVER_COMMAND} ${subcommand}`, 'inherit');
  if (!hasSucceeded) {
    console.warn(`Warning: ${consequence}`);
  }
  return hasSucceeded;
}

function runCommand(command, stdio) {
  const [program, ...programArguments] = command.split(' ');
  return (
    spawnSync(program, programArguments, {
      stdio,
      timeout: PREPARATION_TIMEOUT_MS,
    }).status === 0
  );
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

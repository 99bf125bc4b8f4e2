const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { setTimeout: waitForDelay } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const VITE_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/preview/vite.config.mjs',
);
const STARTUP_TIMEOUT_MS = 180_000;

/** Starts an isolated API and a build of the preview on free ports. Returns a function that stops both. */
module.exports = async function startServers() {
  const apiPort = await findFreePort();
  const api = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev.test_server', apiPort],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      stdio: 'inherit',
    },
  );
  const apiExit = once(api, 'exit');
  process.on('exit', () => api.kill());
  const [stopPreview] = await Promise.all([
    startPreview(apiPort),
    waitForApi(api, apiPort),
  ]);
  return async () => {
    api.kill();
    await Promise.all([apiExit, stopPreview()]);
  };
};

async function startPreview(apiPort) {
  // A development build keeps React's warnings, which fail a test.
  process.env.NODE_ENV ??= 'development';
  const vite = await import('vite');
  const { createApiProxy } = await import(VITE_CONFIG_PATH);
  const outDir = await mkdtemp(path.join(tmpdir(), 'lisan-preview-'));
  const config = {
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir, reportCompressedSize: false },
  };
  await vite.build(config);
  const server = await vite.preview({
    ...config,
    preview: { port: await findFreePort(), proxy: createApiProxy(apiPort) },
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => Promise.all([server.close(), rm(outDir, { recursive: true })]);
}

async function waitForApi(api, port) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (api.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`http://127.0.0.1:${port}/health`).catch(
      () => null,
    );
    if (response?.ok) {
      return;
    }
    await waitForDelay(200);
  }
  throw new Error(`the API did not start on port ${port}`);
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

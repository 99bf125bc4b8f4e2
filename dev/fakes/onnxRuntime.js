const TIME_SLICE_MS = 16;

let library;
let lastOperation = Promise.resolve();
let lastYieldTime = 0;

/** The real ONNX Runtime, compiled to WebAssembly, reading its models from the fake `files`. */
export function createFakeOnnxRuntime({ files }) {
  return {
    async createSession(graphPath, externalDataPath) {
      library ??= await loadLibrary();
      const graph = await files.readBytes(graphPath);
      const data = await files.readBytes(externalDataPath);
      const externalData = [{ path: externalDataPath.split('/').at(-1), data }];
      const session = await runExclusively(() =>
        library.InferenceSession.create(graph, { externalData }),
      );
      return {
        inputMetadata: session.inputMetadata,
        async run(inputs) {
          await yieldToEventLoop();
          return runExclusively(() => session.run(inputs));
        },
        release: () => runExclusively(() => session.release()),
      };
    },

    createTensor: (type, values, shape) =>
      new library.Tensor(type, values, shape),
  };
}

async function loadLibrary() {
  const loadedLibrary = globalThis.process?.getBuiltinModule
    ? loadLibraryInNode()
    : await loadLibraryInBrowser();
  loadedLibrary.env.wasm.numThreads = 1;
  return loadedLibrary;
}

/** The library loads its WebAssembly with `import()`, which Jest's own `require` does not support. */
function loadLibraryInNode() {
  return process
    .getBuiltinModule('node:module')
    .createRequire(`${process.cwd()}/`)('onnxruntime-web');
}

async function loadLibraryInBrowser() {
  const browserLibrary = await import('onnxruntime-web/wasm');
  const { default: wasm } =
    await import('onnxruntime-web/ort-wasm-simd-threaded.wasm?url');
  browserLibrary.env.wasm.wasmPaths = { wasm };
  return browserLibrary;
}

/** All sessions share one WebAssembly stack, so their operations must not interleave. */
function runExclusively(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** The phone's runtime has its own thread. WebAssembly shares the interface's, so it yields once per time slice. */
async function yieldToEventLoop() {
  if (Date.now() - lastYieldTime >= TIME_SLICE_MS) {
    await new Promise(resolve => setTimeout(resolve, 0));
    lastYieldTime = Date.now();
  }
}

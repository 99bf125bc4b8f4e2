// Loading the library installs its native bindings, so that is left until a model is needed.
function loadLibrary() {
  return require('onnxruntime-react-native');
}

// The library rejects with a string.
function throwAsError(reason) {
  throw reason instanceof Error ? reason : new Error(reason);
}

export function createOnnxRuntime() {
  return {
    /** ONNX Runtime reads the graph's external data file from the directory of `graphPath` by itself. */
    async createSession(graphPath) {
      // One sentence's products are too small to share between threads, whose waiting drains the battery.
      const session = await loadLibrary()
        .InferenceSession.create(graphPath, { intraOpNumThreads: 1 })
        .catch(throwAsError);
      return {
        inputMetadata: session.inputMetadata,
        run: inputs => session.run(inputs).catch(throwAsError),
        release: () => session.release(),
      };
    },

    /** `values` is a plain array: the native side ignores a typed array's byte offset. */
    createTensor(type, values, shape) {
      const { Tensor } = loadLibrary();
      return new Tensor(type, values, shape);
    },
  };
}

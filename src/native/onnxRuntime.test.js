/** The library's JavaScript is real. Its native half, `OrtApi`, is shaped as its C++ source says. */
function installNativeBindings() {
  const nativeSession = {
    loadModel: jest.fn(async () => {}),
    inputMetadata: [
      {
        name: 'ids',
        isTensor: true,
        type: 6,
        shape: [-1, 2],
        symbolicDimensions: ['batch', ''],
      },
    ],
    outputMetadata: [
      {
        name: 'next_ids',
        isTensor: true,
        type: 6,
        shape: [1],
        symbolicDimensions: [''],
      },
    ],
    run: jest.fn(async inputs => ({ next_ids: inputs.ids })),
    dispose: jest.fn(),
  };
  const install = jest.fn(() => {
    global.OrtApi = {
      initOrtOnce() {},
      listSupportedBackends: () => [{ name: 'cpu' }],
      createInferenceSession: () => nativeSession,
    };
  });
  require('react-native').NativeModules.Onnxruntime = { install };
  return {
    install,
    nativeSession,
    onnxRuntime: require('./onnxRuntime').createOnnxRuntime(),
  };
}

afterEach(() => {
  delete global.OrtApi;
  jest.resetModules();
});

test('does not load the library before a session is needed', () => {
  const { install } = installNativeBindings();

  expect(install).not.toHaveBeenCalled();
});

test('loads a graph by its path, so that its external data is found', async () => {
  const { nativeSession, onnxRuntime } = installNativeBindings();

  await onnxRuntime.createSession(
    '/packs/en-tr/encoder.onnx',
    '/packs/en-tr/embedding.bin',
  );

  expect(nativeSession.loadModel).toHaveBeenCalledWith(
    '/packs/en-tr/encoder.onnx',
    { intraOpNumThreads: 1 },
  );
});

test("describes a session's inputs", async () => {
  const session =
    await installNativeBindings().onnxRuntime.createSession('/decoder.onnx');

  expect(session.inputMetadata).toMatchObject([
    { name: 'ids', shape: ['batch', 2] },
  ]);
});

test('passes int32 tensors in the form that the native side reads', async () => {
  const { nativeSession, onnxRuntime } = installNativeBindings();
  const session = await onnxRuntime.createSession('/decoder.onnx');

  await session.run({ ids: onnxRuntime.createTensor('int32', [5, 0], [1, 2]) });

  const [inputs] = nativeSession.run.mock.lastCall;
  expect(inputs.ids).toMatchObject({
    type: 'int32',
    cpuData: new Int32Array([5, 0]),
    dims: [1, 2],
  });
});

test("converts the native side's string rejection to an error", async () => {
  const { nativeSession, onnxRuntime } = installNativeBindings();
  nativeSession.loadModel.mockRejectedValue('Protobuf parsing failed.');

  await expect(onnxRuntime.createSession('/decoder.onnx')).rejects.toEqual(
    new Error('Protobuf parsing failed.'),
  );
});

test('frees the native session on release', async () => {
  const { nativeSession, onnxRuntime } = installNativeBindings();
  const session = await onnxRuntime.createSession('/decoder.onnx');

  await session.release();

  expect(nativeSession.dispose).toHaveBeenCalledTimes(1);
});

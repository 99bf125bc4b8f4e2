export function createFakeClipboard({ controls }) {
  return {
    readText: async () => controls.getState().clipboardText,
    writeText: clipboardText => controls.setState({ clipboardText }),
  };
}

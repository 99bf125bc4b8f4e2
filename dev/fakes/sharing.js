export function createFakeSharing({ files, recordEvent }) {
  return {
    shareText: async text => recordEvent('shareText', { text }),
    shareFile: async ({ path, mimeType }) =>
      recordEvent('shareFile', {
        path,
        mimeType,
        text: await files.readText(path),
      }),
  };
}

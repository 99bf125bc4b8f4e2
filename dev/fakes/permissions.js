/** A permission is `granted`, `requestable` or `denied`. `promptAnswer` is the user's answer to a system prompt. */
export const PERMISSION_CONTROLS = {
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  notificationsPermission: 'requestable',
  photosPermission: 'granted',
  promptAnswer: 'granted',
};

export function createFakePermissions({ controls, recordEvent }) {
  const getStatus = name => controls.getState()[`${name}Permission`];
  return {
    checkPermission: async name => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === 'requestable') {
        recordEvent('permissionPrompt', { name });
        controls.setState({
          [`${name}Permission`]: controls.getState().promptAnswer,
        });
      }
      return getStatus(name);
    },
    openSettings: async () => recordEvent('openSettings'),
  };
}

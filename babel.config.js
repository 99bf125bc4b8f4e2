const { version: runtimeVersion } = require('@babel/runtime/package.json');

/** Replaces `process.env.NAME` for each name in `values`. No other variable of the build machine reaches a bundle. */
function inlineEnvironment({ types }, values) {
  return {
    visitor: {
      MemberExpression(path) {
        const { name } = path.node.property;
        if (
          Object.hasOwn(values, name) &&
          path.matchesPattern(`process.env.${name}`)
        ) {
          path.replaceWith(types.valueToNode(values[name]));
        }
      },
    },
  };
}

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.LISAN_API_URL);
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      'A release build needs LISAN_API_URL, the https:// address of the server',
    );
  }
  // expo-modules-core expects EXPO_OS, which Expo's own Babel preset would define.
  const platform = api.caller(caller => caller?.platform);
  return {
    // Given the runtime's version, Babel imports its newer helpers instead of copying them into each module.
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: runtimeVersion },
      ],
    ],
    plugins: [
      [inlineEnvironment, { EXPO_OS: platform, LISAN_API_URL: apiUrl }],
      'react-native-worklets/plugin',
    ],
  };
};

module.exports = api => {
  if (
    api.env('production') &&
    !process.env.LISAN_API_URL?.startsWith('https://')
  ) {
    throw new Error(
      'A release build needs LISAN_API_URL, the https:// address of the server',
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['LISAN_API_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};

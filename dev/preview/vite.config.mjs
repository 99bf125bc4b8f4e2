import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

// React Native libraries ship their own browser files. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const WORKLET_PATTERN =
  /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/;

/** Compiles JSX in the app's `.js` files, as Metro does. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.js$/, exclude: /\.vite/ },
      code: WORKLET_PATTERN,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  },
};

const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [jsxPlugin, workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: 'true',
    'process.env.JEST_WORKER_ID': 'undefined',
    'process.env.LISAN_API_URL': 'undefined',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // jsxPlugin adds this import, so the dependency scan does not find it.
    include: ['react/jsx-runtime'],
    // It locates its WebAssembly file relative to its own module.
    exclude: ['onnxruntime-web'],
    rolldownOptions: {
      ...rolldownOptions,
      resolve: { extensions: EXTENSIONS },
      plugins: [workletsPlugin],
    },
  },
  build: { rolldownOptions, minify: false },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: createApiProxy(8000),
  },
});

export function createApiProxy(apiPort) {
  return {
    '/api': {
      target: `http://127.0.0.1:${apiPort}`,
      ws: true,
      rewrite: path => path.replace(/^\/api/, ''),
    },
  };
}

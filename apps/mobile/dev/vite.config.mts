import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const serverPort = Number(process.env.PORT ?? 3000);

// Libraries ship their browser implementations as .web.* files. src/ has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_MODULE_PATTERN =
  /(apps\/mobile\/src|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/;

/** Runs the Babel plugin that Reanimated requires, as babel.config.js does for Metro. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_MODULE_PATTERN, code: /worklet|reanimated|gesture/i },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  plugins: [createWorkletsPlugin(), react()],
  clearScreen: false,
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    extensions,
    alias: {
      '@': fileURLToPath(new URL('../src', import.meta.url)),
      'react-native': 'react-native-web',
    },
  },
  optimizeDeps: {
    // Pre-bundling would separate the package from its .wasm file.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  worker: { format: 'es' },
  build: { chunkSizeWarningLimit: 5_000, reportCompressedSize: false },
  server: {
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://localhost:${serverPort}`,
        rewrite: (path) => path.replace(/^\/api/, ''),
      },
    },
  },
  preview: { port: previewPort },
}));

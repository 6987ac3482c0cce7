import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type ProxyOptions } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8080';
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

// `.web.js` selects the UI libraries' own web builds. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

const apiProxy: ProxyOptions = {
  target: API_URL,
  // Without this, a reply that the API breaks off leaves the browser's request pending.
  configure: proxy =>
    proxy.on('proxyRes', (reply, _request, response) =>
      reply.on('error', () => response.destroy()),
    ),
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite/preview'),
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: '127.0.0.1', proxy: { '/v1': apiProxy } },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
});

import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8080';
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export default defineConfig({
  root: import.meta.dirname,
  base: '/backoffice/',
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite/backoffice'),
  plugins: [react()],
  server: { host: '127.0.0.1', proxy: { '/v1': API_URL } },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/backoffice'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
  },
});

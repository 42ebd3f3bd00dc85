import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship JSX in .js files, and their browser code as .web.js.
const moduleTypes = { '.js': 'jsx' } as const;
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  envDir: '..',
  envPrefix: ['APP_URL', 'FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY'],
  publicDir: `${import.meta.dirname}/public`,
  plugins: [react()],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
}));

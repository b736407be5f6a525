import {fileURLToPath} from 'node:url';
import {defineConfig, mergeConfig} from 'vite';
import deskConfig from '../../app/desk/vite.config.mts';

export default defineConfig(env =>
  mergeConfig(deskConfig(env), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    base: '/app/',
    build: {outDir: 'dist'},
  }),
);

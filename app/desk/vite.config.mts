import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import {defaultClientConditions, defineConfig, type UserConfig} from 'vite';

const beside = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their browser builds as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];
const jsx = {runtime: 'automatic', importSource: 'nativewind'} as const;

// React Native libraries leave JSX in `.js` files, and expo-modules-core imports types as values.
const libraryHabits = {moduleTypes: {'.js': 'jsx'}, shimMissingExports: true} as const;

export default defineConfig(({mode}): UserConfig => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  };
  return {
    root: beside('.'),
    base: '/desk/',
    define,
    oxc: {jsx},
    css: {postcss: {plugins: [tailwind(beside('../tailwind.config.js'))]}},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      conditions: ['source', ...defaultClientConditions],
      extensions,
    },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      // The contract's `source` condition also picks React Navigation's TypeScript.
      extensions: ['.tsx'],
      rolldownOptions: {...libraryHabits, resolve: {extensions}, transform: {define, jsx}},
    },
    build: {
      outDir: beside('../dist/desk'),
      emptyOutDir: true,
      // One script holds every screen, so that each still opens once the signal has gone.
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        ...libraryHabits,
        // These only ever name libraries. Expo's eval loads Metro's split bundles, and never runs.
        checks: {eval: false, moduleLevelDirective: false, shimmedExport: false},
      },
    },
  };
});

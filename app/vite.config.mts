import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {chunks} from './web/build/chunks.mts';
import {classic} from './web/build/classic.mts';
import {compression} from './web/build/compression.mts';
import {fonts} from './web/build/fonts.mts';
import {worklets} from './web/build/worklets.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...plainExtensions.map(ending => `.web${ending}`), ...plainExtensions, '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
// Loading these does nothing by itself. Unless told so, the bundler keeps their unused parts.
const PURE = [
  /node_modules[\\/](@gorhom|@shopify|@react-navigation|react-native-(svg|screens))[\\/]/,
  /app[\\/]src[\\/](components|hooks)[\\/]/,
];

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode === 'development')};
  return {
    root: here('web'),
    base: '/app/',
    define,
    resolve: {
      extensions,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {
          find: /^moment-timezone$/,
          replacement: 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js',
        },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
        plugins: [worklets()],
      },
    },
    plugins: [
      worklets(),
      fonts(here('src')),
      classic(),
      VitePWA({
        injectRegister: false,
        manifest: {
          name: 'Carpool',
          short_name: 'Carpool',
          description: 'Verified college students share intercity car trips.',
          theme_color: 'white',
          background_color: 'white',
          icons: [192, 512].map(size => ({
            src: `icon-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
          })),
        },
        workbox: {
          globPatterns: ['**/*.{html,js,css,woff2,svg}'],
          maximumFileSizeToCacheInBytes: 4_000_000,
          inlineWorkboxRuntime: true,
          skipWaiting: true,
          clientsClaim: true,
        },
      }),
      compression(),
    ],
    build: {
      outDir: here('dist/web'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2500,
      // Vite would preload the files of each import() as modules.
      modulePreload: {
        polyfill: false,
        resolveDependencies: (_, files, {hostType}) => (hostType === 'html' ? files : []),
      },
      rolldownOptions: {
        moduleTypes,
        checks: {moduleLevelDirective: false, bundlerTimings: false},
        treeshake: {moduleSideEffects: PURE.map(test => ({test, sideEffects: false}))},
        output: chunks,
      },
    },
    server: {
      proxy: {'^/(?!app(/|$))': {target: process.env.API_URL ?? 'http://127.0.0.1:3000', ws: true}},
    },
  };
});

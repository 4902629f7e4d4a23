import { defineConfig } from 'vite';

// React Native libraries publish their browser code as .web.js, and JSX in .js.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig({
  root: 'dev/preview',
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { minify: false, rolldownOptions: { moduleTypes } },
  server: {
    proxy: {
      '^/api/': {
        target: process.env.API_URL,
        rewrite: path => path.replace('/api', ''),
        ws: true,
      },
    },
  },
});

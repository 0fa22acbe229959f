import { defineConfig } from 'vite';
import { pdfData } from './pdfData.mts';
import { worklets } from './worklets.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets(), pdfData()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The same icons as plain SVG elements, without react-native-svg's layer over each shape.
      { find: 'lucide-react-native', replacement: 'lucide-react' },
    ],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // React Native libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      transform: { jsx: { runtime: 'automatic' } },
      // 'use client' and 'worklet' mean nothing in a bundle for the browser.
      checks: { moduleLevelDirective: false },
    },
  },
});

import { defineConfig } from 'vite';

export default defineConfig({
  logLevel: 'warn',
  build: {
    outDir: '../dist/lab-page',
    emptyOutDir: true,
    // Low-end phones often have an old system WebView.
    target: ['chrome87', 'safari15.4'],
    chunkSizeWarningLimit: 800,
  },
});

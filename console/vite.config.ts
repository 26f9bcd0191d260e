import {defineConfig} from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    // react-admin comes in one piece, and only editors ever load it.
    chunkSizeWarningLimit: 1500,
    // MUI's "use client" marks mean nothing without server rendering.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
});

import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'scanner/worker': 'src/scanner/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // core exports TypeScript source, so it is bundled together with its own dependencies.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@crossweight/core'),
  // Bundled CommonJS packages load Node's built-in modules through require.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
});

import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpoExport } from './expoExport';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|wasm|ttf|ico)$/;

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,webmanifest}', '*.{ico,png}'],
    // The default ignores node_modules, under which Expo puts the fonts and SQLite.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/app/index.html',
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}

async function writeCompressedCopies(filePath: string) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function buildWeb() {
  runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  await writeServiceWorker();
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(compressibleNames.map((name) => writeCompressedCopies(path.join(OUTPUT_DIRECTORY, name))));
}

void buildWeb();

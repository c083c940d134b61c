import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { startTestServer, type TestServer } from '../../../test/support/server';

const BUNDLE_NAME = `index-${'0a'.repeat(16)}.js`;
const webDirectory = mkdtempSync(path.join(tmpdir(), 'crossweight-web-'));
let server: TestServer;

beforeAll(async () => {
  for (const name of ['index.html', 'sw.js', BUNDLE_NAME]) {
    writeFileSync(path.join(webDirectory, name), name);
    writeFileSync(path.join(webDirectory, `${name}.br`), brotliCompressSync(name));
    writeFileSync(path.join(webDirectory, `${name}.gz`), gzipSync(name));
  }
  server = await startTestServer({ webDirectory });
});
afterAll(async () => {
  await server.stop();
  rmSync(webDirectory, { recursive: true });
});

it.each(['/', '/app'])('redirects %s to /app/', async (url) => {
  await supertest(server.url).get(url).expect('Location', '/app/');
});

it.each(['/app/', '/app/share/K7M2PQ9X', '/app/tracks/St.%20Louis'])(
  'serves index.html for the screen %s',
  async (url) => {
    await supertest(server.url).get(url).accept('text/html').expect('Content-Type', /html/).expect(200, 'index.html');
  },
);

it('answers 404 for a missing asset', async () => {
  await supertest(server.url).get('/app/missing.js').expect(404);
});

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
])('serves the precompressed file for Accept-Encoding: %s', async (accepted, expected) => {
  await supertest(server.url)
    .get(`/app/${BUNDLE_NAME}`)
    .set('Accept-Encoding', accepted)
    .expect('Content-Encoding', expected);
});

it('marks a file with a content hash as immutable', async () => {
  await supertest(server.url)
    .get(`/app/${BUNDLE_NAME}`)
    .expect('Cache-Control', /immutable/);
});

it.each(['index.html', 'sw.js'])('requires revalidation of %s', async (name) => {
  await supertest(server.url).get(`/app/${name}`).expect('Cache-Control', 'no-cache');
});

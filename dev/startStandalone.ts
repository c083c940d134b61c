import path from 'node:path';
import { runDevCommand } from './devCommand';
import { runExpo } from './runExpo';

// Not the port of `npm run dev`: a browser keeps one notebook per origin.
const METRO_PORT = 8082;

runDevCommand(METRO_PORT, async (options) => {
  console.log(`
Crossweight  http://localhost:${options.metroPort}/app/
Test login   any e-mail address and password
`);
  await runExpo(path.join(__dirname, 'standalone'), options);
});

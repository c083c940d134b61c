import { EventEmitter, once } from 'node:events';
import { startHttpServer } from './httpServer';

it('completes a request in flight before it closes', async () => {
  const requests = new EventEmitter();
  const server = await startHttpServer(
    '127.0.0.1',
    0,
    () => (_request, response) => requests.emit('request', response),
  );
  const pendingResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [response] = await once(requests, 'request');

  const closing = server.close();
  response.end('completed');

  expect(await (await pendingResponse).text()).toBe('completed');
  await closing;
});

import { startTestServer, type TestServer } from './test-server';

// The child of spawn-server.ts. It obeys its parent alone, over their private channel, and ends with it.

const server = await startTestServer(JSON.parse(process.argv[2] ?? '{}'));
const query = async (statement: string) => (await server.services.pool.query(statement)).rows;
const methods = { ...server, now: server.services.clock.now, logs: () => server.logs, query };

process.on('message', async ({ id, method, args }: { id: number; method: keyof TestServer; args: unknown[] }) => {
  try {
    process.send?.({ id, value: await (methods[method] as (...args: unknown[]) => unknown)(...args) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});
process.on('disconnect', () => void server.stop().finally(() => process.exit()));
process.send?.({ id: 0, value: server.url });

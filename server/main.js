import { createServer } from './createServer.js';
import { loadContent } from './loadContent.js';

try {
  const server = createServer(
    loadContent({
      releasesDirectory: process.env.RELEASES_DIRECTORY ?? 'assets/content',
      watchEventsFile: process.env.WATCH_EVENTS_FILE ?? 'server/watchEvents.json',
    }),
  );
  const address = await server.listen({
    host: process.env.HOST ?? '127.0.0.1',
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`Listening on ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
} catch (error) {
  console.error(`The server cannot start. ${error.message}`);
  process.exitCode = 1;
}

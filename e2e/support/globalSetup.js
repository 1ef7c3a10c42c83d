import { startStaticServer } from './staticServer.js';

export default async function startAppServer() {
  const server = await startStaticServer('dev/dist');
  process.env.APP_URL = server.url;
  return server.close;
}

import createFastify from 'fastify';

import { createPublication } from '../lib/content/publication.js';
import { createJsonResource } from './jsonResource.js';

const IMMUTABLE = 'public, max-age=31536000, immutable';
// Phones revalidate on each call, so that a refresh is real. A CDN may answer for a minute.
const REVALIDATED = 'public, max-age=0, s-maxage=60, must-revalidate';

/** Creates the Fastify instance for `content` (see loadContent). It logs no request. */
export function createServer(content) {
  const publication = createPublication(content);
  const bundleResources = new Map(
    content.releases.map((release) => [release, createJsonResource(release, IMMUTABLE)]),
  );
  // Each response is a prefix of one sorted list, so its length identifies it and bounds the cache.
  const watchResourcesByLength = [];

  const server = createFastify({ logger: false });
  server.get('/content/manifest', createJsonResource(publication.manifest, REVALIDATED));
  server.get('/content/bundle/:version', (request, reply) => {
    const sendBundle = bundleResources.get(publication.getRelease(request.params.version));
    sendBundle(request, reply);
  });
  server.get('/watch', (request, reply) => {
    const events = publication.getEventsSince(request.query.since);
    watchResourcesByLength[events.length] ??= createJsonResource(events, REVALIDATED);
    watchResourcesByLength[events.length](request, reply);
  });
  return server;
}

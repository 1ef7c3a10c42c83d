import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import createEtag from 'etag';
import isFresh from 'fresh';
import Negotiator from 'negotiator';

const MIN_COMPRESSED_BYTES = 1024;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Serialises, compresses and hashes `value` once. Returns a Fastify handler that sends it, with
 * content negotiation and conditional requests.
 */
export function createJsonResource(value, cacheControl) {
  const body = Buffer.from(JSON.stringify(value));
  const compressedBodies = body.length >= MIN_COMPRESSED_BYTES && {
    br: brotliCompressSync(body, BROTLI_OPTIONS),
    gzip: gzipSync(body),
  };
  const encodings = ['br', 'gzip'];
  const headers = {
    'access-control-allow-origin': '*',
    'cache-control': cacheControl,
    'content-type': 'application/json; charset=utf-8',
    etag: createEtag(body, { weak: true }),
    vary: 'Accept-Encoding',
  };

  return (request, reply) => {
    reply.headers(headers);
    if (isFresh(request.headers, headers)) {
      reply.code(304).send();
      return;
    }
    const encoding =
      compressedBodies && new Negotiator(request).encoding(encodings, { preferred: encodings });
    if (encoding) reply.header('content-encoding', encoding);
    reply.send(encoding ? compressedBodies[encoding] : body);
  };
}

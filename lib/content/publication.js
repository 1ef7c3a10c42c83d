import * as z from 'zod';

import { mergeWatchEvents } from './watchEvents.js';

const sinceSchema = z.union([z.iso.datetime({ offset: true }), z.iso.date()]).optional();

function createHttpError(statusCode, message) {
  return Object.assign(new Error(message), { statusCode });
}

/**
 * Answers the three endpoints from `releases` (oldest first) and `publishedEvents`, with no
 * transport. A bad parameter throws an error with a `statusCode`.
 */
export function createPublication({ releases, publishedEvents }) {
  const { meta, tables, watchEvents } = releases.at(-1);
  const events = mergeWatchEvents(watchEvents, publishedEvents);
  return {
    manifest: {
      version: meta.version,
      tableCount: tables.length,
      bundleUrl: `/content/bundle/${meta.version}`,
    },

    getRelease(version) {
      if (!/^[1-9]\d*$/.test(version)) {
        throw createHttpError(400, `version must be a positive integer, got "${version}"`);
      }
      const release = releases.find((candidate) => candidate.meta.version === Number(version));
      if (!release) throw createHttpError(404, `No release has version ${version}`);
      return release;
    },

    /** Lists the events dated on the day of `since` or later, newest first. */
    getEventsSince(since) {
      if (!sinceSchema.safeParse(since).success) {
        throw createHttpError(400, `since must be an ISO 8601 date or datetime, got "${since}"`);
      }
      const sinceDate = since?.slice(0, 10) ?? '';
      return events.filter((event) => event.date >= sinceDate);
    },
  };
}

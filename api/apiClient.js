import * as z from 'zod';

import {
  bundleSchema,
  manifestSchema,
  SCHEMA_VERSION,
  watchEventsSchema,
} from '../lib/content/schema.js';
import { ApiError } from './ApiError.js';
import { createHttpClient } from './httpClient.js';

function parseResponse(schema, json) {
  const { data, error } = schema.safeParse(json);
  if (error) throw new ApiError('bad_data', z.prettifyError(error), { cause: error });
  return data;
}

/** Creates the client of the three endpoints. Each call returns valid data or throws an ApiError. */
export function createApiClient(options) {
  const { getJson } = createHttpClient(options);
  return {
    async fetchManifest() {
      return parseResponse(manifestSchema, await getJson('/content/manifest'));
    },

    async fetchBundle({ bundleUrl, version, tableCount }) {
      const json = await getJson(bundleUrl);
      const schemaVersion = json?.meta?.schemaVersion;
      if (schemaVersion > SCHEMA_VERSION) {
        throw new ApiError('app_outdated', `Bundle schemaVersion ${schemaVersion} is unsupported`);
      }
      const bundle = parseResponse(bundleSchema, json);
      if (bundle.meta.version !== version || bundle.tables.length !== tableCount) {
        throw new ApiError(
          'bad_data',
          `Bundle has version ${bundle.meta.version} and ${bundle.tables.length} tables; ` +
            `the manifest declares version ${version} and ${tableCount} tables`,
        );
      }
      return bundle;
    },

    async fetchWatchEvents(sinceDate) {
      const json = await getJson('/watch', { since: `${sinceDate}T00:00:00Z` });
      return parseResponse(watchEventsSchema, json);
    },
  };
}

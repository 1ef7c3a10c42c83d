import { MAX_RESPONSE_BYTES } from '../../api/httpClient.js';
import { createChangedRelease, createTestEvent, raiseVersion } from './testReleases.js';

function failRequests(errorProperties, getDelayMs = () => 0) {
  return () => ({
    async interceptRequest(config) {
      await new Promise((resolve) => setTimeout(resolve, getDelayMs(config)));
      throw Object.assign(new Error('Injected request failure'), errorProperties);
    },
  });
}

function serveUpdate(serializers) {
  return (bundle) => ({ releases: [raiseVersion(bundle)], serializers });
}

function overrideManifest(overrides) {
  return serveUpdate({ manifest: (manifest) => JSON.stringify({ ...manifest, ...overrides }) });
}

function overrideBundle(getOverrides) {
  return serveUpdate({
    bundle: (bundle) => JSON.stringify({ ...bundle, ...getOverrides(bundle) }),
  });
}

/** Each scenario maps the shipped bundle to the settings of createFakeServer that it changes. */
export const SCENARIOS = {
  current: () => ({}),
  newEvent: () => ({ publishedEvents: [createTestEvent('RG-4')] }),
  update: (bundle) => ({ releases: [bundle, createChangedRelease(bundle)] }),
  updateReverted: (bundle) => ({ releases: [raiseVersion(bundle, 2)] }),

  timeout: failRequests({ code: 'ECONNABORTED' }, (config) => config.timeout),
  refused: failRequests({ code: 'ERR_NETWORK' }),
  serverError: failRequests({ statusCode: 500 }),
  captivePortal: serveUpdate({
    manifest: () => '<!doctype html><title>Wi-Fi</title>',
    watch: () => '<!doctype html><title>Wi-Fi</title>',
  }),
  truncatedBundle: serveUpdate({ bundle: (bundle) => JSON.stringify(bundle).slice(0, 50_000) }),
  oversizedBundle: serveUpdate({
    bundle: (bundle) => JSON.stringify(bundle).padEnd(MAX_RESPONSE_BYTES + 1),
  }),
  corruptBundle: overrideBundle(() => ({ diseaseRows: [{ id: 1 }] })),
  brokenReference: overrideBundle(() => ({ exposureFamilies: [] })),
  unknownSchema: overrideBundle(({ meta }) => ({ meta: { ...meta, schemaVersion: 999 } })),
  wrongVersion: overrideManifest({ version: 999 }),
  wrongCount: overrideManifest({ tableCount: 999 }),
  foreignOrigin: overrideManifest({ bundleUrl: 'https://other-origin.invalid/bundle.json' }),
};

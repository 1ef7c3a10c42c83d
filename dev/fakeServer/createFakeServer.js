import { AxiosError } from 'axios';

import { createPublication } from '../../lib/content/publication.js';
import { SCENARIOS } from './scenarios.js';

const BUNDLE_PATH = '/content/bundle/';

function routeRequest(publication, { url, params }) {
  if (url === '/content/manifest') return { endpoint: 'manifest', value: publication.manifest };
  if (url === '/watch')
    return { endpoint: 'watch', value: publication.getEventsSince(params?.since) };
  if (url.startsWith(BUNDLE_PATH)) {
    return { endpoint: 'bundle', value: publication.getRelease(url.slice(BUNDLE_PATH.length)) };
  }
  throw Object.assign(new Error(`No route for ${url}`), { statusCode: 404 });
}

/** Creates an in-process server, as an axios adapter, that plays the scenario `scenarioName`. */
export function createFakeServer(shippedBundle, scenarioName = 'current') {
  const requests = [];
  let scenario;

  function setScenario(name) {
    if (!Object.hasOwn(SCENARIOS, name)) throw new Error(`Unknown scenario "${name}"`);
    scenario = {
      releases: [shippedBundle],
      publishedEvents: [],
      ...SCENARIOS[name](shippedBundle),
    };
  }

  async function handleRequest(config) {
    requests.push({ url: config.url, params: config.params });
    try {
      await scenario.interceptRequest?.(config);
      const { endpoint, value } = routeRequest(createPublication(scenario), config);
      const serializeValue = scenario.serializers?.[endpoint] ?? JSON.stringify;
      return { status: 200, headers: {}, config, data: serializeValue(value) };
    } catch (error) {
      const response = error.statusCode && { status: error.statusCode, headers: {}, config };
      throw new AxiosError(error.message, error.code, config, null, response);
    }
  }

  setScenario(scenarioName);
  return {
    apiOptions: { baseUrl: 'https://fake-server.invalid', adapter: handleRequest },
    requests,
    setScenario,
  };
}

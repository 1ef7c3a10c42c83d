import { create as createAxios } from 'axios';

import { ApiError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_RESPONSE_BYTES = 20_000_000;

function getErrorKind(axiosError) {
  if (axiosError.code === 'ERR_CANCELED') return 'bad_data';
  if (axiosError.code === 'ECONNABORTED' || axiosError.code === 'ETIMEDOUT') return 'timeout';
  return axiosError.response?.status >= 300 ? 'server' : 'connection';
}

/** Returns `getJson(url, params)`, which reads JSON from the origin of `baseUrl` and no other. */
export function createHttpClient({ baseUrl, adapter, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const apiOrigin = new URL(baseUrl).origin;
  const axios = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: timeoutMs,
    responseType: 'text',
    // React Native sends cookies by default, and a cookie is an identifier.
    withCredentials: false,
  });

  function assertApiOrigin(url) {
    if (!URL.canParse(url, baseUrl) || new URL(url, baseUrl).origin !== apiOrigin) {
      throw new ApiError('bad_data', `URL "${url}" is not on the API origin ${apiOrigin}`);
    }
  }

  async function getText(url, params) {
    assertApiOrigin(url);
    const abortController = new AbortController();
    const onDownloadProgress = ({ loaded, total = 0 }) => {
      if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) abortController.abort();
    };
    const response = await axios
      .get(url, { params, onDownloadProgress, signal: abortController.signal })
      .catch((cause) => {
        throw new ApiError(getErrorKind(cause), `GET ${url} failed: ${cause.message}`, { cause });
      });
    // XMLHttpRequest follows redirects, and a short transfer can end with no progress event.
    assertApiOrigin(response.request?.responseURL || url);
    if (response.data.length > MAX_RESPONSE_BYTES) {
      throw new ApiError('bad_data', `Response of ${url} exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    return response.data;
  }

  return {
    async getJson(url, params) {
      const text = await getText(url, params);
      try {
        return JSON.parse(text);
      } catch (cause) {
        throw new ApiError('bad_data', `Response of ${url} is not JSON`, { cause });
      }
    },
  };
}

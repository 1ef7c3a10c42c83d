import { ApiError } from '../api/ApiError.js';

/**
 * Runs `task`, which calls the API and stores its response. Resolves to the task's result, or to
 * why it has none: 'not_configured', 'offline', an ApiError kind, or 'storage'.
 */
export async function runOnlineTask({ apiClient, connectivity }, task) {
  if (!apiClient) return 'not_configured';
  try {
    return (await connectivity.isOnline()) ? await task() : 'offline';
  } catch (error) {
    return error instanceof ApiError ? error.kind : 'storage';
  }
}

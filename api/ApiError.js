/** A failed API call. `kind` is 'timeout', 'connection', 'server', 'bad_data' or 'app_outdated'. */
export class ApiError extends Error {
  constructor(kind, message, options) {
    super(message, options);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

import { t } from 'i18next';

/** A failed request. `message` is ready to show, and `status` is 0 without a response. */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isOffline() {
    return this.status === 0;
  }

  /** The resource is gone or forbidden, so a cached copy must not be shown. */
  get isUnavailable() {
    return this.status === 403 || this.status === 404;
  }

  get isRetryable() {
    return this.isOffline || this.status >= 500;
  }
}

export function createOfflineError() {
  return new ApiError({
    status: 0,
    code: 'offline',
    message: t('errors.offline'),
  });
}

export function createResponseError({ status, data }) {
  // A proxy's error page has no `code`.
  const body = data?.code
    ? data
    : { code: 'server_error', message: t('errors.server') };
  return new ApiError({ ...body, status });
}

import axios from 'axios';

/** @import * as Schema from './schema' */

const NO_RESPONSE_STATUS = 0;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/**
 * A failed API call. Without a response, `status` is 0 and `code` is
 * `network_error`, `timeout` or `cancelled`.
 */
export class ApiError extends Error {
  /** @param {Schema.ErrorOutput & {status: number}} details */
  constructor({ status, code, message, fields, retryAfter }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfter = retryAfter;
  }

  /**
   * True when the API itself declined the request, so `message` is written for
   * the user. A 4xx from a proxy or a captive portal has no `code`.
   */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && Boolean(this.code);
  }

  get isCancelled() {
    return this.code === 'cancelled';
  }
}

export function createCancellationError() {
  return new ApiError({
    status: NO_RESPONSE_STATUS,
    code: 'cancelled',
    message: 'The request was cancelled or its session has ended.',
  });
}

export function convertToApiError(axiosError) {
  if (axios.isCancel(axiosError)) {
    return createCancellationError();
  }
  const { response, message } = axiosError;
  if (!response) {
    const isTimeout = TIMEOUT_CODES.includes(axiosError.code);
    const code = isTimeout ? 'timeout' : 'network_error';
    return new ApiError({ status: NO_RESPONSE_STATUS, code, message });
  }
  const errorBody = response.data?.code ? response.data : { message };
  return new ApiError({ ...errorBody, status: response.status });
}

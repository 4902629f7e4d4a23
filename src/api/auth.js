/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.OtpRequestOutput>} */
export function requestOtp(httpClient, phone) {
  return httpClient.post('/auth/otp/request', { phone });
}

/** @returns {Promise<Schema.TokensOutput>} */
export function verifyOtp(httpClient, { phone, code }) {
  return httpClient.post('/auth/otp/verify', { phone, code });
}

export function revokeLogin(httpClient, refreshToken) {
  return httpClient.post('/auth/sign-out', { refreshToken });
}

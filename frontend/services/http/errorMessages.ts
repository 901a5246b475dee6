import { type ApiErrorCode, getErrorCode } from './apiError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again in a moment.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'We can’t reach Roomwright. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  rate_limited: 'That’s a lot of tries. Please wait a few minutes and try again.',
  invalid_credentials: 'That e-mail and password don’t match. Try again, or reset your password.',
  file_too_large: 'That photo is too large. Try a smaller one.',
  image_too_many_pixels: 'That photo is too large. Try a smaller one.',
  not_an_image: 'We couldn’t open that photo. Try another one.',
  image_damaged: 'That photo is damaged. Try another one.',
  queue_full: 'Roomwright is very busy just now. Please try again in a minute.',
  too_many_jobs: 'You have several AI tasks running. Try again when one has finished.',
  wrong_password: 'That isn’t your current password.',
  email_taken: 'This e-mail already has an account. Sign in with it, or reset its password.',
  invalid_reset_token: 'This link has expired or was already used.',
  link_limit_reached: 'This plan has as many links as it can. Revoke one, or send one again.',
  invalid_social_token: 'We couldn’t sign you in that way. Try again, or use your e-mail.',
};

/** Returns a sentence for the user. The server's own `message` is for developers and is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return (code && ERROR_MESSAGES[code]) ?? FALLBACK_MESSAGE;
}

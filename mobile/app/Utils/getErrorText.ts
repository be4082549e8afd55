import { ERROR_CODE_TEXT, ERROR_TEXT } from '@Constants/Text/errors';
import { type ApiError, getApiError, isNetworkError } from '@Store/apiError';

/** Words any thrown value for users. */
export function getErrorText(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) return getApiErrorText(apiError);
  return isNetworkError(error) ? ERROR_TEXT.network : ERROR_TEXT.unknown;
}

export function getApiErrorText({ code, message, field }: ApiError): string {
  // A schema's message is already in users' words, after the name of its field.
  const fieldPrefix = `${field}: `;
  if (code === 'invalid_input' && message.startsWith(fieldPrefix)) {
    return message.slice(fieldPrefix.length);
  }
  return ERROR_CODE_TEXT[code] ?? ERROR_TEXT.unknown;
}

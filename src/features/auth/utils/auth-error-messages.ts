import { ApiError, type ApiErrorCode, hasErrorCode } from '@/api/api-error';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_credentials: 'That email and password don’t match.',
  email_taken: 'That email already has an account. Sign in instead.',
  rate_limited: 'Too many tries. Wait 15 minutes, or ask for a sign-in link.',
  unavailable: 'We couldn’t send the email. Check the address and try again.',
  unreachable: 'We can’t reach Eupnea. Check your connection and try again.',
};

export function getAuthErrorMessage(error: Error): string {
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  return message ?? 'Something went wrong on our side. Please try again.';
}

export function getLinkRequestErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'rate_limited'))
    return 'Too many links requested. Use one from your inbox, or try again in 15 minutes.';
  return getAuthErrorMessage(error);
}

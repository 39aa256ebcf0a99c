import { ApiError, type ApiErrorCode } from '@/api/api-error';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_credentials: 'That email and password don’t match.',
  email_taken: 'That email already has an account. Sign in instead.',
  unreachable: 'We can’t reach Eupnea. Check your connection and try again.',
};

export function getAuthErrorMessage(error: Error): string {
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  return message ?? 'Something went wrong on our side. Please try again.';
}

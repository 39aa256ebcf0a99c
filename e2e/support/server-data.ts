import { getResponseData } from '@/api/api-error';

import type { TestAccount } from './accounts';

/** Downloads all of the content that the account has access to. */
export async function fetchContent({ api }: Pick<TestAccount, 'api'>) {
  return getResponseData(await api.GET('/content'));
}

/** Downloads the first page of the account's records. */
export async function fetchRecords({ api }: Pick<TestAccount, 'api'>) {
  return getResponseData(await api.GET('/sync'));
}

export async function fetchExamSessions(account: TestAccount) {
  return (await fetchRecords(account)).examSessions;
}

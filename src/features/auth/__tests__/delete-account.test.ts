import { screen } from '@testing-library/react-native';

import { profiles } from '@/db/schema/records';
import { openUserDatabase } from '@/db/user-database';
import { USER_ID } from '@test/factories';
import { renderApp } from '@test/render-app';
import { refuseToken, type StubHandlers } from '@test/stub-api';
import { pressButton } from '@test/user-actions';

async function openDeletionSheet(api: StubHandlers = {}) {
  const { services, requests } = await renderApp({ url: '/profile', api });
  await pressButton('Delete account');

  async function hasLocalData(): Promise<boolean> {
    const { db } = await openUserDatabase(services.sqlite, USER_ID);
    return (await db.select().from(profiles)).length > 0;
  }
  return { requests, hasLocalData };
}

it('warns about store subscriptions before it deletes anything', async () => {
  const { requests } = await openDeletionSheet();

  expect(screen.getByText(/^This doesn’t cancel a subscription/)).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('DELETE /account');
});

it('confirms the deletion on Welcome', async () => {
  await openDeletionSheet({ 'DELETE /account': () => ({}) });

  await pressButton('Delete forever');

  expect(screen.getByText('Your account and its data are deleted.')).toBeOnTheScreen();
});

it('deletes the local database', async () => {
  const { hasLocalData } = await openDeletionSheet({ 'DELETE /account': () => ({}) });

  await pressButton('Delete forever');

  expect(await hasLocalData()).toBe(false);
});

it('says so when the server is unreachable', async () => {
  await openDeletionSheet();

  await pressButton('Delete forever');

  expect(screen.getByText(/^We can’t reach Eupnea. Check your connection/)).toBeOnTheScreen();
});

it('keeps the local database when the server is unreachable', async () => {
  const { hasLocalData } = await openDeletionSheet();

  await pressButton('Delete forever');

  expect(await hasLocalData()).toBe(true);
});

it('finishes on a retry when the first response was lost', async () => {
  const { hasLocalData } = await openDeletionSheet({
    'DELETE /account': jest.fn().mockRejectedValueOnce(new Error()).mockImplementation(refuseToken),
    'POST /auth/refresh': refuseToken,
  });
  await pressButton('Delete forever');

  await pressButton('Delete forever');

  expect(await hasLocalData()).toBe(false);
});

it('asks for sign-in when the session was revoked', async () => {
  await openDeletionSheet({
    'DELETE /account': refuseToken,
    'POST /auth/refresh': refuseToken,
  });

  await pressButton('Delete forever');

  expect(screen.getByText(/^Please sign in again/)).toBeOnTheScreen();
});

it('keeps the local database when the session was revoked', async () => {
  const { hasLocalData } = await openDeletionSheet({
    'DELETE /account': refuseToken,
    'POST /auth/refresh': refuseToken,
  });

  await pressButton('Delete forever');

  expect(await hasLocalData()).toBe(true);
});

import { screen } from '@testing-library/react-native';

import { SESSION } from '@test/factories';
import { renderApp } from '@test/render-app';
import { ErrorResponse, refuseToken, type StubHandlers } from '@test/stub-api';
import { fillField, getTab, pressButton } from '@test/user-actions';

async function submitSignIn(api: StubHandlers, email = 'student@example.com') {
  const app = await renderApp({ url: '/sign-in', isSignedIn: false, api });
  await fillField('Email', email);
  await fillField('Password', ' secret word ');
  await pressButton('Sign in');
  return app;
}

it('sends a signed-out deep link to Welcome', async () => {
  await renderApp({ url: '/study', isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Create a free account' })).toBeOnTheScreen();
});

it('normalizes the email', async () => {
  const { requests } = await submitSignIn({}, '  Student@Example.COM ');

  expect(requests[0]?.body).toMatchObject({ email: 'student@example.com' });
});

it('sends the password as typed', async () => {
  const { requests } = await submitSignIn({});

  expect(requests[0]?.body).toMatchObject({ password: ' secret word ' });
});

it('stays signed in after a relaunch', async () => {
  const { relaunchApp } = await submitSignIn({ 'POST /auth/login': () => SESSION });

  await relaunchApp();

  expect(getTab('Home')).toBeSelected();
});

it('explains a wrong password', async () => {
  await submitSignIn({ 'POST /auth/login': () => new ErrorResponse(401, 'invalid_credentials') });

  expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
});

it('offers a retry when the server is unreachable', async () => {
  await submitSignIn({});

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('asks to connect when this phone has no copy of the profile', async () => {
  await submitSignIn({ 'POST /auth/login': () => ({ ...SESSION, userId: 'new-on-this-phone' }) });

  expect(screen.getByText('Connect to finish setting up')).toBeOnTheScreen();
});

it('refuses a new password of 7 characters', async () => {
  await renderApp({ url: '/sign-up', isSignedIn: false });
  await fillField('Email', 'student@example.com');
  await fillField('Password', '1234567');

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

it('asks for sign-in when the server refuses the refresh token', async () => {
  await renderApp({ api: { 'GET /profile': refuseToken, 'POST /auth/refresh': refuseToken } });

  expect(screen.getByText(/^Please sign in again/)).toBeOnTheScreen();
});

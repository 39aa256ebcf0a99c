import { screen } from '@testing-library/react-native';

import { buildProfile, SESSION, USER_ID } from '@test/factories';
import { openDeepLink } from '@test/open-deep-link';
import { renderApp } from '@test/render-app';
import { ErrorResponse, refuseToken, type StubRequest } from '@test/stub-api';
import { fillField, getTab, openTab, pressButton } from '@test/user-actions';

const SIGN_IN_LINK = '/magic-link?purpose=signIn&code=code-1';
const PASSWORD_LINK = '/magic-link?purpose=setPassword&code=code-2';
const LINK_SESSION = {
  ...SESSION,
  accessToken: 'link-access',
  refreshToken: 'link-refresh',
  isPasswordCleared: false,
};

const api = {
  'POST /auth/magic/request': () => ({}),
  'POST /auth/magic/inspect': () => ({ userId: USER_ID, email: 'student@example.com' }),
  'POST /auth/magic/verify': () => LINK_SESSION,
  'PUT /account/password': () => ({}),
};
const refuseLink = () => new ErrorResponse(401, 'invalid_link');
const expiredLinkApi = {
  ...api,
  'POST /auth/magic/inspect': refuseLink,
  'POST /auth/magic/verify': refuseLink,
};

function filterRequests(requests: StubRequest[], route: string): StubRequest[] {
  return requests.filter((request) => request.route === route);
}

describe('requesting a link', () => {
  async function requestLink(email: string) {
    const { requests } = await renderApp({ isSignedIn: false, api });
    await pressButton('Email me a sign-in link');
    await fillField('Email', email);
    await pressButton('Send link');
    return requests;
  }

  it('sends a normalized email', async () => {
    const requests = await requestLink(' Student@Example.com');

    expect(requests).toMatchObject([{ body: { email: 'student@example.com' } }]);
  });

  it('repeats the request on Resend link', async () => {
    const requests = await requestLink('student@example.com');

    await pressButton('Resend link');

    const body = { email: 'student@example.com', purpose: 'signIn' };
    expect(requests).toMatchObject([{ body }, { body }]);
  });

  it('carries the typed email to Forgot password', async () => {
    const { requests } = await renderApp({ url: '/sign-in', isSignedIn: false, api });
    await fillField('Email', 'student+rt@example.com');
    await pressButton('Forgot password?');

    await pressButton('Send link');

    expect(requests[0]?.body).toEqual({ email: 'student+rt@example.com', purpose: 'setPassword' });
  });

  it('explains the rate limit', async () => {
    await renderApp({
      url: '/email-link?email=student@example.com',
      isSignedIn: false,
      api: { 'POST /auth/magic/request': () => new ErrorResponse(429, 'rate_limited') },
    });

    await pressButton('Send link');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many links requested/);
  });
});

describe('a link opened while signed out', () => {
  it('signs in from a cold start', async () => {
    await renderApp({ url: SIGN_IN_LINK, isSignedIn: false, api });

    expect(getTab('Home')).toBeSelected();
  });

  it('uses the code once', async () => {
    const { requests } = await renderApp({ url: SIGN_IN_LINK, isSignedIn: false, api });

    expect(filterRequests(requests, 'POST /auth/magic/verify')).toMatchObject([
      { body: { code: 'code-1' } },
    ]);
  });

  it('signs in from a warm start', async () => {
    await renderApp({ url: '/email-link', isSignedIn: false, api });

    await openDeepLink(SIGN_IN_LINK);

    expect(getTab('Home')).toBeSelected();
  });

  it('offers a new link for the same purpose when it has expired', async () => {
    await renderApp({ url: PASSWORD_LINK, isSignedIn: false, api: expiredLinkApi });

    await pressButton('Get a new link');

    expect(screen.getByText('Forgot your password?')).toBeOnTheScreen();
  });

  it('leaves an expired link for Welcome', async () => {
    await renderApp({ url: SIGN_IN_LINK, isSignedIn: false, api: expiredLinkApi });

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Create a free account' })).toBeOnTheScreen();
  });

  it('accepts a second link over an expired one', async () => {
    const verifyCode = jest.fn().mockImplementationOnce(refuseLink).mockReturnValue(LINK_SESSION);
    await renderApp({
      url: PASSWORD_LINK,
      isSignedIn: false,
      api: { 'POST /auth/magic/verify': verifyCode },
    });

    await openDeepLink(SIGN_IN_LINK);

    expect(getTab('Home')).toBeSelected();
  });

  it('retries after a network failure', async () => {
    const verifyCode = jest.fn().mockRejectedValueOnce(new Error()).mockReturnValue(LINK_SESSION);
    await renderApp({
      url: SIGN_IN_LINK,
      isSignedIn: false,
      api: { 'POST /auth/magic/verify': verifyCode },
    });

    await pressButton('Try again');

    expect(getTab('Home')).toBeSelected();
  });

  it('says that the earlier password was cleared', async () => {
    await renderApp({
      url: SIGN_IN_LINK,
      isSignedIn: false,
      api: { 'POST /auth/magic/verify': () => ({ ...LINK_SESSION, isPasswordCleared: true }) },
    });

    expect(screen.getByText(/we cleared the earlier password/)).toBeOnTheScreen();
  });

  it('offers to replace a cleared password', async () => {
    await renderApp({
      url: SIGN_IN_LINK,
      isSignedIn: false,
      api: { 'POST /auth/magic/verify': () => ({ ...LINK_SESSION, isPasswordCleared: true }) },
    });

    expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('a link for another account', () => {
  const otherAccount = { userId: 'other-user', email: 'other@example.com' };
  const otherAccountApi = {
    'POST /auth/magic/inspect': () => otherAccount,
    'POST /auth/magic/verify': () => ({ ...LINK_SESSION, userId: otherAccount.userId }),
    'GET /profile': ({ authorization }: StubRequest) =>
      buildProfile(authorization === 'Bearer link-access' ? otherAccount : {}),
  };

  it('stays unused when the student declines to switch', async () => {
    const { requests } = await renderApp({ url: '/profile', api: otherAccountApi });
    await openDeepLink(SIGN_IN_LINK);

    await pressButton('Not now');

    expect(screen.getByText('student@example.com')).toBeOnTheScreen();
    expect(filterRequests(requests, 'POST /auth/magic/verify')).toEqual([]);
  });

  it('switches accounts after confirmation', async () => {
    await renderApp({ url: '/about', api: otherAccountApi });
    await openDeepLink(SIGN_IN_LINK);

    await pressButton('Switch accounts');

    await openTab('Profile');
    expect(screen.getByText('other@example.com')).toBeOnTheScreen();
  });

  it('revokes the previous session on a switch', async () => {
    const { requests } = await renderApp({ url: '/about', api: otherAccountApi });
    await openDeepLink(SIGN_IN_LINK);

    await pressButton('Switch accounts');

    expect(filterRequests(requests, 'POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]);
  });
});

describe('changing the password', () => {
  async function submitNewPassword(): Promise<void> {
    await openDeepLink(PASSWORD_LINK);
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  }

  it('saves it with the token that the link yielded', async () => {
    const { requests } = await renderApp({ url: '/profile', api });
    await pressButton('Change password');
    await pressButton('Send link');

    await submitNewPassword();

    expect(filterRequests(requests, 'PUT /account/password')).toMatchObject([
      { authorization: 'Bearer link-access', body: { password: 'a new password' } },
    ]);
  });

  it('opens Home after saving', async () => {
    await renderApp({ url: '/profile', api });
    await pressButton('Change password');
    await pressButton('Send link');

    await submitNewPassword();

    expect(getTab('Home')).toBeSelected();
  });

  it('removes Check your email from the history', async () => {
    await renderApp({ url: '/profile', api });
    await pressButton('Change password');
    await pressButton('Send link');

    await submitNewPassword();

    expect(screen.queryByText('Check your email', { includeHiddenElements: true })).toBeNull();
  });

  it('offers a new link when the token expired before saving', async () => {
    await renderApp({ api: { ...api, 'PUT /account/password': refuseToken } });
    await submitNewPassword();

    await pressButton('Get a new link');

    expect(screen.getByRole('button', { name: 'Send link' })).toBeOnTheScreen();
  });

  it('does not reopen the database for a link to the same account', async () => {
    const { services } = await renderApp({ api });
    const openConnection = jest.spyOn(services.sqlite, 'openConnection');

    await submitNewPassword();

    expect(openConnection).not.toHaveBeenCalled();
  });
});

import { getResponseData } from '@/api/api-error';
import type { Runtime } from '@/store/runtime-context';

type MagicLinkResult =
  | { status: 'otherAccount'; email: string }
  | { status: 'signedIn'; accessToken: string; isPasswordCleared: boolean };

/** Signs in with `code`. Unless `canSwitchAccounts`, a code for another account is left unused. */
export async function openMagicLink(
  { publicApi, sessionStore }: Runtime,
  code: string,
  canSwitchAccounts: boolean,
): Promise<MagicLinkResult> {
  const body = { code };
  const previousSession = sessionStore.getState().session;
  if (previousSession && !canSwitchAccounts) {
    const { email, userId } = getResponseData(
      await publicApi.POST('/auth/magic/inspect', { body }),
    );
    if (userId !== previousSession.userId) return { status: 'otherAccount', email };
  }

  const { isPasswordCleared, ...session } = getResponseData(
    await publicApi.POST('/auth/magic/verify', { body }),
  );
  await sessionStore.getState().saveSession(session);

  if (previousSession) {
    const { refreshToken } = previousSession;
    // A failure leaves a session whose tokens no device holds, and must not fail the sign-in.
    void Promise.allSettled([publicApi.POST('/auth/logout', { body: { refreshToken } })]);
  }
  return { status: 'signedIn', accessToken: session.accessToken, isPasswordCleared };
}

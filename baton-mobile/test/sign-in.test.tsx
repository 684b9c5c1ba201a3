import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { redirectSystemPath } from '../app/+native-intent';
import { findInboxHeading, launchApp, pressButton, submitCredentials } from './support/app';
import { GOOGLE_ID_TOKEN, removeEndpoints, setEndpoint } from './support/fake-server';

const REDIRECT_URI = 'app.baton.inbox:/oauthredirect';

/** Makes the browser redirect with `query`. The token endpoint verifies the code and PKCE. */
function mockGoogleRedirect(query: string): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const authorization = new URL(url).searchParams;
    setEndpoint('token', (body) => {
      const { code, code_verifier = '' } = Object.fromEntries(new URLSearchParams(body));
      const challenge = createHash('sha256').update(code_verifier).digest('base64url');
      return code === 'valid-code' && challenge === authorization.get('code_challenge')
        ? { access_token: 'access-token', id_token: GOOGLE_ID_TOKEN }
        : { error: 'invalid_grant' };
    });
    return { type: 'success', url: `${REDIRECT_URI}?state=${authorization.get('state')}&${query}` };
  });
}

beforeEach(() => launchApp());

describe('email sign-in', () => {
  it('accepts an address typed with capitals and a trailing space', async () => {
    await submitCredentials('Ana@Example.com ');

    expect(await findInboxHeading()).toBeOnTheScreen();
  });

  it.each([
    ['INVALID_LOGIN_CREDENTIALS', /Wrong email or password/],
    ['TOO_MANY_ATTEMPTS_TRY_LATER', /Too many tries/],
    ['USER_DISABLED', /This account is disabled/],
  ])('shows an inline error for %s', async (message, expectedText) => {
    setEndpoint('accounts:signInWithPassword', () => ({ error: { message } }));

    await submitCredentials();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('shows an inline error when the network is down', async () => {
    removeEndpoints();

    await submitCredentials();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  });

  it('reveals the password on request', async () => {
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Google sign-in', () => {
  it('requests a code with PKCE and the application id as the redirect scheme', async () => {
    mockGoogleRedirect('code=valid-code');

    await pressButton('Continue with Google');
    await findInboxHeading();

    const [url] = jest.mocked(openAuthSessionAsync).mock.calls[0]!;
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      client_id: 'phone-client-id',
      response_type: 'code',
      code_challenge_method: 'S256',
      redirect_uri: REDIRECT_URI,
    });
  });

  it.each([
    ['a refusal', 'error=access_denied'],
    ['an expired code', 'code=expired-code'],
    ['the result of another request', 'code=valid-code&state=another-state'],
  ])('shows an inline error for %s', async (_description, query) => {
    mockGoogleRedirect(query);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Google sign-in didn’t go through/);
  });

  it('shows no error when the user closes the browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    await pressButton('Continue with Google');
    await screen.findByRole('button', { name: 'Continue with Google', busy: false });

    expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not navigate when the redirect arrives as a deep link', () => {
    expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=valid-code` })).toBeNull();
  });
});

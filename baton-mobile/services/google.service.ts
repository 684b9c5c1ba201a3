import { applicationId } from 'expo-application';
import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
  type AuthRequestConfig,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { z } from 'zod';
import { getDependencies } from '../lib/dependencies';
import { signInWithGoogleIdToken } from './auth.service';

// On web, Google redirects the popup to the app, and this call passes the result to its opener.
maybeCompleteAuthSession();

function createAuthRequest(flowConfig: Partial<AuthRequestConfig>): AuthRequest {
  return new AuthRequest({
    clientId: getDependencies().googleSignIn.clientId,
    redirectUri: makeRedirectUri({ native: `${applicationId}:/oauthredirect`, path: 'sign-in' }),
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    ...flowConfig,
  });
}

/** Resolves to the redirect's `parameterName`, or to null if the user closes the browser. */
async function promptUser(request: AuthRequest, parameterName: string): Promise<string | null> {
  const result = await request.promptAsync(getDependencies().googleSignIn);
  if (result.type === 'error' && result.error) throw result.error;
  return result.type === 'success' ? z.string().parse(result.params[parameterName]) : null;
}

/** Google's web clients need a secret to redeem a code, so a browser requests the token itself. */
function requestIdTokenDirectly(): Promise<string | null> {
  const request = createAuthRequest({
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  return promptUser(request, 'id_token');
}

async function requestIdTokenWithPkce(): Promise<string | null> {
  const request = createAuthRequest({ responseType: ResponseType.Code, usePKCE: true });
  const code = await promptUser(request, 'code');
  if (code === null) return null;
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    getDependencies().googleSignIn,
  );
  return z.string().parse(idToken);
}

/** Resolves without signing in if the user cancels. */
export async function signInWithGoogle(): Promise<void> {
  const idToken = await (Platform.OS === 'web'
    ? requestIdTokenDirectly()
    : requestIdTokenWithPkce());
  if (idToken !== null) await signInWithGoogleIdToken(idToken);
}

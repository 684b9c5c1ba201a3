import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { getOrigin } from '../../dev/stack/stack';
import { stack } from '../support/stack';

const ORIGIN = getOrigin(stack, 'google');
const CLIENT = { client_id: 'phone', redirect_uri: 'app.baton.inbox:/oauthredirect' };
const CODE_VERIFIER = 'v'.repeat(43);

async function requestCode(email: string): Promise<string> {
  const query = new URLSearchParams({
    ...CLIENT,
    state: 'state',
    response_type: 'code',
    code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(`${ORIGIN}/authorize?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
    redirect: 'manual',
  });
  return new URL(response.headers.get('location')!).searchParams.get('code')!;
}

async function redeemCode(code: string, codeVerifier: string): Promise<unknown> {
  const response = await fetch(`${ORIGIN}/token`, {
    method: 'POST',
    body: new URLSearchParams({ ...CLIENT, code, code_verifier: codeVerifier }),
  });
  return response.json();
}

it('exchanges a phone’s code for the ID token of the chosen address', async () => {
  const code = await requestCode('Ana@Example.com');

  expect(await redeemCode(code, CODE_VERIFIER)).toMatchObject({
    id_token: expect.stringContaining('"email":"ana@example.com"'),
  });
});

it('refuses a code with the wrong verifier', async () => {
  const code = await requestCode('ana@example.com');

  expect(await redeemCode(code, 'wrong-verifier')).toEqual({ error: 'invalid_grant' });
});

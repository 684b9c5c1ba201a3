import express, { type Express } from 'express';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { startHttpServer, type Closeable } from '../http/listen';
import type { Stack } from '../stack/stack';
import { renderChooserPage } from './chooser-page';

const clientFields = { client_id: z.string(), redirect_uri: z.url() };

/** Google's required parameters for the web flow and for the phone flow. */
const authorizationSchema = z.discriminatedUnion('response_type', [
  z.object({
    ...clientFields,
    state: z.string(),
    response_type: z.literal('id_token'),
    nonce: z.string(),
  }),
  z.object({
    ...clientFields,
    state: z.string(),
    response_type: z.literal('code'),
    code_challenge: z.string(),
    code_challenge_method: z.literal('S256'),
  }),
]);
type Authorization = z.infer<typeof authorizationSchema>;

const choiceSchema = z.object({ email: z.string().trim().toLowerCase().min(1) });
const tokenRequestSchema = z.object({
  ...clientFields,
  code: z.string(),
  code_verifier: z.string(),
});

type GrantsByCode = Map<string, { email: string; redirectUri: string; codeChallenge: string }>;

/** Starts a local OAuth server with the two endpoints of Google's that the app uses. */
export function startGoogleChooser(stack: Stack): Promise<Closeable> {
  const grantsByCode: GrantsByCode = new Map();
  const app = express().use(express.urlencoded());
  addAuthorizationRoute(app, grantsByCode);
  addTokenRoute(app, grantsByCode);
  return startHttpServer(stack, 'google', app);
}

function addAuthorizationRoute(app: Express, grantsByCode: GrantsByCode): void {
  function createResult(authorization: Authorization, email?: string): Record<string, string> {
    if (!email) return { error: 'access_denied' };
    if (authorization.response_type === 'id_token') return { id_token: createIdToken(email) };
    const code = randomUUID();
    const { redirect_uri: redirectUri, code_challenge: codeChallenge } = authorization;
    grantsByCode.set(code, { email, redirectUri, codeChallenge });
    return { code };
  }

  app.all('/authorize', (request, response) => {
    const { data: authorization, error } = authorizationSchema.safeParse(request.query);
    if (error) {
      response.status(400).type('text').send(z.prettifyError(error));
    } else if (request.method === 'POST') {
      const result = createResult(authorization, choiceSchema.safeParse(request.body).data?.email);
      const parameters = new URLSearchParams({ ...result, state: authorization.state }).toString();
      const separator = authorization.response_type === 'code' ? '?' : '#';
      response.redirect(303, `${authorization.redirect_uri}${separator}${parameters}`);
    } else {
      response.send(renderChooserPage());
    }
  });
}

function addTokenRoute(app: Express, grantsByCode: GrantsByCode): void {
  /** Returns the granted email address. Any attempt, valid or not, consumes the code. */
  function redeemCode(body: unknown): string | null {
    const { data: tokenRequest } = tokenRequestSchema.safeParse(body);
    if (!tokenRequest) return null;
    const grant = grantsByCode.get(tokenRequest.code);
    grantsByCode.delete(tokenRequest.code);
    const isValid =
      grant?.redirectUri === tokenRequest.redirect_uri &&
      grant.codeChallenge === hashText(tokenRequest.code_verifier);
    return isValid ? grant.email : null;
  }

  app.post('/token', (request, response) => {
    const email = redeemCode(request.body);
    if (email) response.json({ access_token: randomUUID(), id_token: createIdToken(email) });
    else response.status(400).json({ error: 'invalid_grant' });
  });
}

/** The Auth emulator accepts the claims as plain JSON in place of a signed token. */
function createIdToken(email: string): string {
  return JSON.stringify({ sub: hashText(email), email, email_verified: true });
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

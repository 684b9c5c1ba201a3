import { teamCommandSchema } from '@baton/core/commands/team';
import { z } from 'zod';
import { MEMBER, runTeamCommand } from './fake-workspace';

export const PASSWORD = 'correct-password';
export const GOOGLE_ID_TOKEN = 'google-id-token';

/** Maps a request body to a response body. A response with an `error` field has status 400. */
type Endpoint = (body: string) => object | Promise<object>;

const TOKEN_RESPONSE = {
  localId: MEMBER.user_id,
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
};
const validCredentialsSchema = z.object({
  email: z.literal(MEMBER.email),
  password: z.literal(PASSWORD),
});

/** Keyed by the last segment of the URL's path. */
const DEFAULT_ENDPOINTS: Record<string, Endpoint> = {
  'accounts:signInWithPassword': (body) =>
    validCredentialsSchema.safeParse(JSON.parse(body)).success
      ? TOKEN_RESPONSE
      : { error: { message: 'INVALID_LOGIN_CREDENTIALS' } },
  'accounts:signInWithIdp': (body) =>
    body.includes(`id_token=${GOOGLE_ID_TOKEN}`)
      ? TOKEN_RESPONSE
      : { error: { message: 'INVALID_IDP_RESPONSE' } },
  'accounts:lookup': () => ({ users: [{ localId: MEMBER.user_id, email: MEMBER.email }] }),
  releaseDevice: () => ({ result: {} }),
  team: (body) => {
    const { data: command } = z.object({ data: teamCommandSchema }).parse(JSON.parse(body));
    return { result: { ...runTeamCommand(command), server_time: Date.now() } };
  },
};

let endpoints = DEFAULT_ENDPOINTS;

export function resetEndpoints(): void {
  endpoints = DEFAULT_ENDPOINTS;
}

export function setEndpoint(name: string, endpoint: Endpoint): void {
  endpoints = { ...endpoints, [name]: endpoint };
}

/** Makes every request fail with a network error. */
export function removeEndpoints(): void {
  endpoints = {};
}

/** Replaces `fetch`, so that the real Auth and Functions SDKs run without a network. */
export async function handleRequest(
  url: string,
  { body }: { body: string },
): Promise<Partial<Response>> {
  const endpoint = endpoints[new URL(url).pathname.split('/').at(-1) ?? ''];
  if (!endpoint) throw new TypeError('Network request failed');
  const responseBody = await endpoint(body);
  const ok = !('error' in responseBody);
  return {
    ok,
    status: ok ? 200 : 400,
    headers: new Headers(),
    json: () => Promise.resolve(responseBody),
  };
}

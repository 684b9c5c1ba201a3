/**
 * Android delivers Google's OAuth redirect as a deep link. expo-auth-session consumes it, so the
 * router must stay on the current screen, which a null result does.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(':/oauthredirect') ? null : path;
}

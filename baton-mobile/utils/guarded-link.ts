const GUARDED_PATH_PATTERN =
  /\/((conversation|admin)\/[\w.-]+|notifications|profile|settings)(\?[^#]*)?(?=#|$)/;

/** Extracts the route and query from a web or app link. Null unless the route needs a session. */
export function parseGuardedLink(url: string | null): string | null {
  return url?.match(GUARDED_PATH_PATTERN)?.[0] ?? null;
}

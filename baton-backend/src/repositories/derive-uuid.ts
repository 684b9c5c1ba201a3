import { v5 as createNameBasedUuid } from 'uuid';

const NAMESPACE = '6f1f0c52-8b0e-4d57-9a3c-2d7e5b41c9a8';

/** Equal keys give equal ids, so a second write with the same `key` replaces the first document. */
export function deriveUuid(key: string): string {
  return createNameBasedUuid(key, NAMESPACE);
}

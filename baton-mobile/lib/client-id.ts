import { CLIENT_ID_ALPHABET, CLIENT_ID_LENGTH } from '@baton/core/client-id';
import { getRandomBytes } from 'expo-crypto';
import { customRandom } from 'nanoid';

// Hermes has no `crypto.getRandomValues`, which nanoid's default generator requires.
export const createClientId: () => string = customRandom(
  CLIENT_ID_ALPHABET,
  CLIENT_ID_LENGTH,
  getRandomBytes,
);

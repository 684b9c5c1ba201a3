import { CLIENT_ID_ALPHABET, CLIENT_ID_LENGTH } from '@baton/core/client-id';
import { customAlphabet } from 'nanoid';

export const createClientId: () => string = customAlphabet(CLIENT_ID_ALPHABET, CLIENT_ID_LENGTH);

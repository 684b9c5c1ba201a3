// Alphanumeric, so that a generated id never has Firestore's reserved form `__name__`.
export const CLIENT_ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
export const CLIENT_ID_LENGTH = 21;

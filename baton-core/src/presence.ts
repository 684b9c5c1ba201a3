export const PRESENCE_HEARTBEAT_MS = 20_000;
export const PRESENCE_TTL_MS = 45_000;
export const TYPING_HEARTBEAT_MS = 3000;
export const TYPING_TTL_MS = 6000;

/** Stroke paths in a 24 by 24 view box. */
export const ICON_PATHS = {
  chat: 'M12 3a9 9 0 0 1 0 18H4a1 1 0 0 1-1-1v-8a9 9 0 0 1 9-9zM9.5 16l4-2.8m-3-2.4 4-2.8',
  close: 'm6 6 12 12M18 6 6 18',
  collapse: 'm6 9 6 6 6-6',
  send: 'M12 19V5m-6 6 6-6 6 6',
  ai: 'M12 3q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z',
  person: 'M8 8a4 4 0 0 1 8 0 4 4 0 0 1-8 0M5 20c2-6 12-6 14 0',
  check: 'm5 13 4 4L19 7',
  spinner: 'M12 4a8 8 0 1 1-8 8',
};

export type IconName = keyof typeof ICON_PATHS;

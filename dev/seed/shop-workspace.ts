/** The demo shop's workspace. Its identifiers are constant, so open pages survive a restart. */
export const SHOP_WORKSPACE = {
  id: '6f1c2a54-8d0e-4b7a-9c35-2e7d41b0a9f3',
  name: 'Fern & Field',
  widget_key: 'fern-and-field',
} as const;

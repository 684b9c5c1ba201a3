import { describe, expect, it } from 'vitest';
import { parseSettings } from './settings';

const VALID_SETTINGS = { FIREBASE_API_KEY: 'example-key', FIREBASE_PROJECT_ID: 'example-project' };

describe('parseSettings', () => {
  it('names every malformed setting', () => {
    expect(() =>
      parseSettings({ FIREBASE_API_KEY: '<key>', FIREBASE_PROJECT_ID: 'My Project' }),
    ).toThrow(/FIREBASE_API_KEY.*FIREBASE_PROJECT_ID/);
  });

  it('defaults an empty region to us-central1', () => {
    expect(parseSettings({ FUNCTIONS_REGION: '' }).FUNCTIONS_REGION).toBe('us-central1');
  });

  it('rejects a URL as the region, which the SDK would call without TLS', () => {
    expect(() =>
      parseSettings({ ...VALID_SETTINGS, FUNCTIONS_REGION: 'http://example.com' }),
    ).toThrow('FUNCTIONS_REGION');
  });

  it('passes no other environment variable to the bundle', () => {
    expect(parseSettings({ ...VALID_SETTINGS, SMTP_PASSWORD: 'secret' })).not.toHaveProperty(
      'SMTP_PASSWORD',
    );
  });
});

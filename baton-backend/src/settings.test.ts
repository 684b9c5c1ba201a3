import { describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from './context';
import { parseSettings } from './settings';

const REQUIRED_VARIABLES = { SMTP_HOST: 'smtp.mail.example', MAIL_FROM: 'baton@shop.example' };

describe('parseSettings', () => {
  it('needs only a mail server and a sender', () => {
    expect(parseSettings(REQUIRED_VARIABLES)).toEqual({
      ai: null,
      mail: { host: 'smtp.mail.example', port: 587, from: 'baton@shop.example' },
      rateLimits: DEFAULT_RATE_LIMITS,
    });
  });

  it('names every missing variable', () => {
    expect(() => parseSettings({})).toThrow('SMTP_HOST is required; MAIL_FROM is required');
  });

  it('treats a blank value as unset', () => {
    const variables = { AI_BASE_URL: 'https://ai.example/v1', AI_MODEL: 'small', AI_API_KEY: ' ' };

    expect(parseSettings({ ...REQUIRED_VARIABLES, ...variables }).ai).toEqual({
      baseUrl: 'https://ai.example/v1',
      model: 'small',
    });
  });

  it('overrides a rate limit', () => {
    const { rateLimits } = parseSettings({ ...REQUIRED_VARIABLES, AI_ANSWERS_PER_DAY: '200' });

    expect(rateLimits).toEqual({ ...DEFAULT_RATE_LIMITS, aiAnswersPerDay: 200 });
  });

  it.each([
    [
      { AI_BASE_URL: 'http://ai.example/v1', AI_MODEL: 'small' },
      'AI_BASE_URL must be an https URL',
    ],
    [{ AI_BASE_URL: 'ai.example', AI_MODEL: 'small' }, 'AI_BASE_URL must be an https URL'],
    [{ AI_BASE_URL: 'https://ai.example/v1' }, 'AI_MODEL is required'],
    [{ SMTP_USER: 'baton' }, 'SMTP_PASSWORD is required'],
    [{ SMTP_PORT: 'submission' }, 'SMTP_PORT must be a positive integer'],
    [{ AI_ANSWERS_PER_DAY: '0' }, 'AI_ANSWERS_PER_DAY must be a positive integer'],
  ])('rejects %j', (variables, expectedMessage) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, ...variables })).toThrow(expectedMessage);
  });
});

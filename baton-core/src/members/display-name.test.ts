import { describe, expect, it } from 'vitest';
import { deriveDisplayName } from './display-name';

describe('deriveDisplayName', () => {
  it.each([
    ['dara@example.com', 'Dara'],
    ['dara.singh+work@example.com', 'Dara Singh'],
    ['élodie__roux@example.com', 'Élodie Roux'],
    ['王芳@example.com', '王芳'],
    ['+_@example.com', '+_@example.com'],
  ])('names %s "%s"', (email, expectedName) => {
    expect(deriveDisplayName(email)).toBe(expectedName);
  });

  it('truncates a name to 60 characters', () => {
    expect(deriveDisplayName(`${'a'.repeat(64)}@example.com`)).toHaveLength(60);
  });
});

import { describe, expect, it } from 'vitest';
import { foldText } from './fold';

describe('foldText', () => {
  it('normalizes at most 30 consecutive combining marks', () => {
    expect(foldText(`ก${'\u0e48\u0e38'.repeat(39_000)}`)).toHaveLength(31);
  });
});

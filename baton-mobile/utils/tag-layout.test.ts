import { describe, expect, it } from 'vitest';
import { countFittingTags } from './tag-layout';

describe('countFittingTags', () => {
  const names = ['shipping', 'vip', 'refund'];

  it('fits every tag when there is room', () => {
    expect(countFittingTags(names, 200, 1)).toBe(3);
  });

  it('reserves room for the overflow label', () => {
    expect(countFittingTags(names.slice(0, 2), 120, 1)).toBe(2);
    expect(countFittingTags(names, 120, 1)).toBe(1);
  });

  it('fits a long tag that can be truncated', () => {
    expect(countFittingTags(['wholesale account enquiry', 'vip'], 130, 1)).toBe(1);
  });

  it('fits fewer tags with large text', () => {
    expect(countFittingTags(names, 200, 2)).toBe(1);
  });

  it('allows more width for CJK characters', () => {
    expect(countFittingTags(['abcd'], 60, 1)).toBe(1);
    expect(countFittingTags(['退款申请'], 60, 1)).toBe(0);
  });
});

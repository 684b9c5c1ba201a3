import { describe, expect, it } from 'vitest';
import {
  appendLoadedIds,
  findMovedIds,
  formatCount,
  getBlockIndex,
  getNearbyIds,
} from './inbox-rows';

describe('formatCount', () => {
  it('caps the count above 20', () => {
    expect([20, 21].map((count) => formatCount(count, 20))).toEqual(['20', '20+']);
  });
});

describe('appendLoadedIds', () => {
  const displayedIds = ['a', 'b', 'c'];

  it.each([
    ['an insertion', ['new', 'a', 'b', 'c']],
    ['a move', ['c', 'a', 'b']],
    ['a removal', ['a', 'c']],
  ])('defers %s', (_change, currentIds) => {
    expect(appendLoadedIds(displayedIds, currentIds)).toBe(displayedIds);
  });

  it('appends a newly loaded page', () => {
    expect(appendLoadedIds(displayedIds, ['new', 'a', 'b', 'c', 'd'])).toEqual([
      'a',
      'b',
      'c',
      'd',
    ]);
  });
});

describe('findMovedIds', () => {
  it('finds the row that moved up and not the rows that it displaced', () => {
    expect(findMovedIds(['a', 'b', 'c', 'd'], ['new', 'c', 'a', 'b', 'd'])).toEqual(new Set(['c']));
  });
});

it.each([
  [0, '0', '89'],
  [500, '450', '569'],
])('selects the ids near row %i, from %s to %s', (rowIndex, firstId, lastId) => {
  const ids = Array.from({ length: 1000 }, (_, index) => String(index));

  const nearbyIds = getNearbyIds(ids, getBlockIndex(rowIndex));

  expect([nearbyIds[0], nearbyIds.at(-1)]).toEqual([firstId, lastId]);
});

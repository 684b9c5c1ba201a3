import { describe, expect, it } from 'vitest';
import { findMissingIndexes, type Index } from './index-usage';

function createIndex(orderByField: Record<string, string>): Index {
  const fields = Object.entries(orderByField).map(([fieldPath, order]) => ({ fieldPath, order }));
  return { collectionGroup: 'messages', queryScope: 'COLLECTION', fields };
}

describe('findMissingIndexes', () => {
  const declaredIndex = createIndex({ visible_to: 'ASCENDING', seq: 'DESCENDING' });

  it('ignores the implicit document name field', () => {
    const usedIndex = createIndex({
      visible_to: 'ASCENDING',
      seq: 'DESCENDING',
      __name__: 'DESCENDING',
    });
    expect(findMissingIndexes([usedIndex], [declaredIndex])).toEqual([]);
  });

  it('reports an index that is declared in the other direction only', () => {
    const usedIndex = createIndex({ visible_to: 'ASCENDING', seq: 'ASCENDING' });
    expect(findMissingIndexes([usedIndex], [declaredIndex])).toEqual([
      'messages (COLLECTION): visible_to ASCENDING, seq ASCENDING',
    ]);
  });
});

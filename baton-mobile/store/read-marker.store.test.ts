import { describe, expect, it } from 'vitest';
import { getLastReadAt, mergeReadMarkers } from './read-marker.store';

describe('mergeReadMarkers', () => {
  it.each([
    ['ascending', 100, 200],
    ['descending', 200, 100],
    ['missing-last', 200, null],
  ])('retains the later time in %s order', (conversationId, firstTime, secondTime) => {
    mergeReadMarkers({ [conversationId]: firstTime });
    mergeReadMarkers({ [conversationId]: secondTime });

    expect(getLastReadAt(conversationId)).toBe(200);
  });
});

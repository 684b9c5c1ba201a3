import type { Tag } from '@baton/core/models/tag';

export function sortTagsByName(tags: Tag[]): Tag[] {
  return [...tags].sort((first, second) => first.name.localeCompare(second.name));
}

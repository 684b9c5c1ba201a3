import { MAX_LENGTH } from '../limits';
import { truncateText } from '../text/characters';

export function createPreview(body: string): string {
  return truncateText(body.replace(/\s+/g, ' '), MAX_LENGTH.messagePreview);
}

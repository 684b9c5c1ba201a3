import { MAX_LENGTH } from '../limits';
import { truncateText } from '../text/characters';

/** An invitee's name until they choose one: `dara.singh+work@example.com` gives `Dara Singh`. */
export function deriveDisplayName(email: string): string {
  const localPart = email.replace(/[+@].*/, '');
  const words = localPart.split(/[._-]/).filter((word) => word !== '');
  const name = words.map((word) => word.replace(/^./u, (letter) => letter.toUpperCase())).join(' ');
  return truncateText(name || email, MAX_LENGTH.displayName);
}

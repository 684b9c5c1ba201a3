import type { GeoLocation } from '@baton/backend/clients/geo.client';
import type { FirstName, TagName } from './teams';
import type { USER_AGENTS } from './user-agents';

export type MemberStep =
  | { by: FirstName; reply: string }
  | { by: FirstName; note: string }
  | { by: FirstName; assign: FirstName }
  | { by: FirstName; tag: TagName }
  | { by: FirstName; action: 'resolve' | 'returnToAi' };

export type Step =
  { visitor: string } | { ai: string } | { event: 'aiFailure' | 'askForHuman' } | MemberStep;

export interface SeedConversation {
  /** The age of the last step. */
  minutesAgo: number;
  /** Shop pages that the visitor viewed before the first message. */
  paths: string[];
  steps: Step[];
}

export interface SeedVisitor extends GeoLocation {
  name?: string;
  email?: string;
  device: keyof typeof USER_AGENTS;
  referrer?: string;
  /** Oldest first. All but the last must end resolved. */
  conversations: SeedConversation[];
}

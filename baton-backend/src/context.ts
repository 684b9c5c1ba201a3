import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AiClient } from './clients/ai.client';
import type { GeoLocator } from './clients/geo.client';
import type { Mailer } from './clients/mail.client';
import type { PushSender } from './clients/push.client';

/** A null limit is not enforced. */
export interface RateLimits {
  visitorMessagesPerMinute: number | null;
  conversationsPerIpPerHour: number | null;
  aiAnswersPerDay: number | null;
}

export const DEFAULT_RATE_LIMITS = {
  visitorMessagesPerMinute: 60,
  conversationsPerIpPerHour: 60,
  aiAnswersPerDay: 5000,
} satisfies RateLimits;

/** The dependencies of every service, supplied by the entry point. */
export interface BackendContext {
  db: Firestore;
  auth: Auth;
  /** Returns the current time in epoch milliseconds. */
  getTime: () => number;
  /** Null when no AI server is configured. */
  ai: AiClient | null;
  mailer: Mailer;
  geoLocator: GeoLocator;
  /** Null when no push channel is supplied. */
  pushSender: PushSender | null;
  rateLimits: RateLimits;
}

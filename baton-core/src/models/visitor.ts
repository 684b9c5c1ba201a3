import { z } from 'zod';
import { modeSchema } from './conversation';
import { timestampSchema } from './fields';

export const visitorSchema = z.object({
  id: z.string(),
  workspace_id: z.string(),
  name: z.string().nullable(),
  /** Typed by the visitor and never verified. */
  email: z.string().nullable(),
  country: z.string().nullable(),
  city: z.string().nullable(),
  browser: z.string().nullable(),
  device: z.string().nullable(),
  first_seen_at: timestampSchema,
  last_seen_at: timestampSchema,
  visit_count: z.int(),
});
export type Visitor = z.infer<typeof visitorSchema>;

export const pageViewSchema = z.object({
  id: z.string(),
  visitor_id: z.string(),
  url: z.string(),
  title: z.string().nullable(),
  referrer: z.string().nullable(),
  viewed_at: timestampSchema,
});
export type PageView = z.infer<typeof pageViewSchema>;

/** `visitor_views/{uid}`: the projection of the current conversation that its visitor may read. */
export const visitorViewSchema = z.object({
  visitor_id: z.string(),
  conversation_id: z.string(),
  /** Lets the server recognize a retry that arrives after a new conversation has started. */
  previous_conversation_id: z.string().nullable(),
  mode: modeSchema,
  is_waiting: z.boolean(),
  /** Whether any member was online at the last alert. Null unless `is_waiting`. */
  is_team_online: z.boolean().nullable(),
  is_resolved: z.boolean(),
});
export type VisitorView = z.infer<typeof visitorViewSchema>;

export function getVisitorLabel(visitor: Pick<Visitor, 'id' | 'name' | 'email'>): string {
  return visitor.name ?? visitor.email ?? `Visitor ${visitor.id.slice(0, 4).toUpperCase()}`;
}

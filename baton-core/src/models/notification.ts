import { z } from 'zod';
import { timestampSchema } from './fields';

export const notificationTypeSchema = z.enum(['new_conversation', 'new_message', 'mention']);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  member_id: z.string(),
  conversation_id: z.string(),
  message_id: z.string(),
  type: notificationTypeSchema,
  read: z.boolean(),
  created_at: timestampSchema,
  visitor_label: z.string(),
  /** The member who wrote the mention or made the assignment. Otherwise null. */
  actor_id: z.string().nullable(),
  /** Null when `actor_id` is set, so that no note text or member name is copied here. */
  preview: z.string().nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** `prefs/current`. A missing document means `DEFAULT_NOTIFICATION_PREFS`. */
export const notificationPrefsSchema = z.object({
  member_id: z.string(),
  new_conversations: z.boolean(),
  assigned_messages: z.boolean(),
  mentions: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const prefNameSchema = notificationPrefsSchema.keyof().exclude(['member_id']);
export type PrefName = z.infer<typeof prefNameSchema>;

export const DEFAULT_NOTIFICATION_PREFS: Record<PrefName, boolean> = {
  new_conversations: true,
  assigned_messages: true,
  mentions: true,
};

/** `push_subscriptions/{device_id}`. */
export const pushSubscriptionSchema = z.object({
  member_id: z.string(),
  device_id: z.string(),
  push_id: z.string(),
  platform: z.enum(['ios', 'android']),
  updated_at: timestampSchema,
});
export type DevicePushSubscription = z.infer<typeof pushSubscriptionSchema>;

/** The content of one push. It never contains note text. */
export const pushPayloadSchema = z.object({
  /** Identical across redeliveries of one push. */
  id: z.string(),
  type: notificationTypeSchema,
  workspace_id: z.string(),
  workspace_name: z.string(),
  conversation_id: z.string(),
  message_id: z.string(),
  title: z.string(),
  body: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

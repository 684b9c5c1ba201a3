import type { DevicePushSubscription, PushPayload } from '@baton/core/models/notification';

/** The server side of a push channel. The entry point supplies the implementation. */
export interface PushSender {
  /** A rejection causes a retry, so one payload may be sent more than once. */
  sendPush(subscription: DevicePushSubscription, payload: PushPayload): Promise<void>;
}

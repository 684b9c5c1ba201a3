import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './references';
import type { Writer } from './unit-of-work';

const RECEIPT_TTL_MS = 7 * 24 * 60 * 60 * 1000;

const receiptSchema = z.object({
  /** The id of the document that the command created, if a replay must return it. */
  result_id: z.string().nullable(),
  expires_at: z.number(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A receipt records that the command `clientId` of user `uid` has been applied to `target`. */
export function getReceiptRef(
  target: Pick<DocumentReference, 'collection'>,
  uid: string,
  clientId: string,
): DocumentReference<Receipt> {
  return target
    .collection('receipts')
    .withConverter(createConverter(receiptSchema))
    .doc(`${clientId}.${uid}`);
}

export function writeReceipt(
  writer: Writer,
  ref: DocumentReference<Receipt>,
  now: number,
  resultId: string | null = null,
): void {
  writer.create(ref, { result_id: resultId, expires_at: now + RECEIPT_TTL_MS });
}

import { z } from 'zod';
import { MAX_LENGTH, MAX_PAGES_PER_UPLOAD } from '../limits';
import { createTextSchema, emailSchema, idSchema, timestampSchema } from '../models/fields';
import { messageBodySchema } from '../models/message';

const pageUrlSchema = createTextSchema('A page address', MAX_LENGTH.pageUrl);

const pageSchema = z.object({
  url: pageUrlSchema,
  title: createTextSchema('A page title', MAX_LENGTH.pageTitle).nullish(),
  referrer: pageUrlSchema.nullish(),
  viewed_at: timestampSchema.nullish(),
});
export type UploadedPage = z.infer<typeof pageSchema>;

const pagesSchema = z
  .array(pageSchema)
  .max(MAX_PAGES_PER_UPLOAD, `One upload can hold at most ${MAX_PAGES_PER_UPLOAD} pages.`);

const blankAsNullSchema = z
  .string()
  .trim()
  .transform((text) => text || null);

const visitorWrite = { widget_key: idSchema, client_id: idSchema };
const contactFields = {
  name: createTextSchema('Your name', MAX_LENGTH.displayName).nullish(),
  email: blankAsNullSchema.pipe(emailSchema.nullable()).nullish(),
};

export const visitorCommandSchema = z.discriminatedUnion('command', [
  z.object({
    command: z.literal('sendMessage'),
    ...visitorWrite,
    ...contactFields,
    body: messageBodySchema,
    pages: pagesSchema.nullish(),
    /** Starts a new conversation if the current one is resolved. Otherwise ignored. */
    start_new: z.boolean().nullish(),
  }),
  z.object({ command: z.literal('askForHuman'), ...visitorWrite }),
  z.object({
    command: z.literal('updateVisitor'),
    ...visitorWrite,
    ...contactFields,
    pages: pagesSchema.nullish(),
  }),
]);

type AnyVisitorCommand = z.infer<typeof visitorCommandSchema>;
export type VisitorCommandName = AnyVisitorCommand['command'];
export type VisitorCommand<Name extends VisitorCommandName = VisitorCommandName> = Extract<
  AnyVisitorCommand,
  { command: Name }
>;

export interface VisitorResult {
  workspace_id: string;
  conversation_id: string;
}

export interface VisitorResponse extends VisitorResult {
  /** Epoch milliseconds. */
  server_time: number;
}

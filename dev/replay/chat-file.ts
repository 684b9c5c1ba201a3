import { messageBodySchema } from '@baton/core/models/message';
import { z } from 'zod';
import { ScriptError } from '../stack/script';

const turnSchema = z.object({
  from: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['visitor', 'agent'])),
  text: messageBodySchema,
});
export type Turn = z.infer<typeof turnSchema>;

const chatSchema = z.object({
  id: z.union([z.string(), z.number()], 'Expected a string or a number.').transform(String),
  turns: z
    .array(turnSchema)
    .refine((turns) => turns[0]?.from === 'visitor', 'The first turn must be from "visitor".'),
});
export type Chat = z.infer<typeof chatSchema> & { lineNumber: number };

/** Parses JSON Lines with one chat per line. Throws an error that names the first invalid line. */
export function parseChatFile(content: string): Chat[] {
  const chats = content
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() === '' ? [] : parseLine(line, index + 1)));
  if (chats.length === 0) throw new ScriptError('The file contains no chats.');
  return chats;
}

function parseLine(line: string, lineNumber: number): Chat {
  let value: unknown;
  try {
    // `trim` also removes a byte order mark.
    value = JSON.parse(line.trim());
  } catch (cause) {
    throw new ScriptError(
      `Line ${lineNumber}: invalid JSON. Each line must hold one complete chat.`,
      { cause },
    );
  }
  const result = chatSchema.safeParse(value);
  if (result.success) return { ...result.data, lineNumber };
  const [issue] = result.error.issues;
  throw new ScriptError(
    `Line ${lineNumber}, ${z.core.toDotPath(issue?.path ?? []) || 'chat'}: ${issue?.message}`,
  );
}

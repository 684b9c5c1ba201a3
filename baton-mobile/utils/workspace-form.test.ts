import { expect, test } from 'vitest';
import { workspaceFormSchema } from './workspace-form';

const minutesSchema = workspaceFormSchema.shape.auto_return_minutes;

test.each([
  ['0', 0],
  [' 15 ', 15],
  ['1440', 1440],
  ['1,440', 1440],
  ['３０', 30],
  ['٤٥', 45],
  ['۶۰', 60],
])('reads %j as %d minutes', (text, expectedMinutes) => {
  expect(minutesSchema.parse(text)).toBe(expectedMinutes);
});

test.each(['', '1441', '-1', '1.5', '1,5', '1e3', '0x10', 'ten'])(
  'rejects %j with the permitted range',
  (text) => {
    expect(minutesSchema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter a whole number from 0 to 1,440.',
    );
  },
);

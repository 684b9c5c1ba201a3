import { ASSIST_INSTRUCTIONS } from '@baton/backend/prompts/assist.prompt';
import { parseAiOutput } from '@baton/backend/prompts/output';
import { describe, expect, it } from 'vitest';
import { planCompletion } from './completion';
import { AI_PHRASES } from './phrases';

function planForTurn(content: string, instructions = ''): ReturnType<typeof planCompletion> {
  return planCompletion([
    { role: 'system', content: instructions },
    { role: 'user', content },
  ]);
}

describe('the scripted AI', () => {
  it('answers by topic', () => {
    expect(planForTurn('Is this safe for my CAT?')?.text).toContain('safe around cats');
  });

  it('hands off when the visitor asks for a person', () => {
    expect(parseAiOutput(planForTurn(AI_PHRASES.handoff)!.text).handoffReason).toBe(
      'The visitor asked for a person',
    );
  });

  it('fails on the failure phrase in any case', () => {
    expect(planForTurn(`please ${AI_PHRASES.failure.toUpperCase()}!`)).toBeNull();
  });

  it('recovers when a newer message follows the failure phrase', () => {
    expect(planForTurn(`${AI_PHRASES.failure}\n\nCan I return it?`)?.text).toContain(
      'Returns are free',
    );
  });

  it('summarizes a transcript in three lines', () => {
    const transcript =
      'Visitor: My pot is cracked\nOperator: Sorry. I’ll send another.\nVisitor: When?';
    expect(planForTurn(transcript, ASSIST_INSTRUCTIONS.summarize)?.text.split('\n')).toEqual([
      'Wants: help with a damaged delivery',
      'Promised: “I’ll send another”',
      'Open: the visitor’s last message needs a reply',
    ]);
  });
});

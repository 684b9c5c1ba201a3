/** Visitor messages that select a behaviour of the scripted AI. Matching ignores case. */
export const AI_PHRASES = {
  handoff: 'I want to speak to a person',
  failure: 'Make the AI fail',
  slow: 'Take your time',
} as const;

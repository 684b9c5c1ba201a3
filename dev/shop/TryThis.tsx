import type { VNode } from 'preact';
import { AI_PHRASES } from '../ai/phrases';
import { SEED_ACCOUNTS } from '../seed/accounts';
import { getOrigin, type Stack } from '../stack/stack';

const PHRASE_EFFECTS = [
  { phrase: AI_PHRASES.slow, effect: 'The AI writes slowly, so you can take over' },
  { phrase: AI_PHRASES.handoff, effect: 'The AI hands the chat to the team' },
  { phrase: AI_PHRASES.failure, effect: 'The AI fails and the team is alerted' },
];

export function TryThis({ stack }: { stack: Stack }): VNode {
  return (
    <aside class="try-this" id="try-this" aria-labelledby="try-this-title">
      <h2 id="try-this-title">Try this</h2>
      <p>Write in this shop’s chat, then answer yourself from the Baton app.</p>
      <p class="links">
        <a class="button" href={getOrigin(stack, 'app')} target="_blank">
          Open the app
        </a>
        <a href={getOrigin(stack, 'mailbox')} target="_blank">
          Mailbox
        </a>
        <a href="/new-visitor">New visitor</a>
      </p>
      <h3>Say to the AI</h3>
      <dl>
        {PHRASE_EFFECTS.map(({ phrase, effect }) => (
          <>
            <dt>
              <code>{phrase}</code>
            </dt>
            <dd>{effect}</dd>
          </>
        ))}
      </dl>
      <h3>Test logins</h3>
      <dl>
        {SEED_ACCOUNTS.map(({ purpose, email, password }) => (
          <>
            <dt>
              <code>{email}</code>
            </dt>
            <dd>
              {purpose} · <code>{password}</code>
            </dd>
          </>
        ))}
      </dl>
    </aside>
  );
}

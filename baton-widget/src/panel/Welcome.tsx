import type { VNode } from 'preact';
import { Icon } from './Icon';

export function Welcome({ isLoading }: { isLoading: boolean }): VNode {
  return (
    <div class="welcome">
      <div class="tiles">
        <Icon name="ai" />
        <Icon name="chat" />
        <Icon name="person" />
      </div>
      <h3>How can we help?</h3>
      <p>
        {isLoading ? 'Loading your conversation…' : 'Send a message and we’ll reply right here.'}
      </p>
    </div>
  );
}

import type { VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { Panel } from './Panel';
import type { ChatProps } from './props';

interface Props extends Omit<ChatProps, 'state'> {
  title: string;
  onClose: () => void;
}

export function PanelRoot({ store, ...props }: Props): VNode | null {
  const [state, setState] = useState(store.getState());
  useLayoutEffect(() => store.subscribe(() => setState(store.getState())), [store]);
  return state.isOpen ? <Panel {...props} store={store} state={state} /> : null;
}

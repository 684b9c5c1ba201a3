import type { Actions } from './actions';
import type { State } from '../store/state';
import type { Store } from '../store/store';

export interface ChatProps {
  state: State;
  store: Store;
  actions: Actions;
}

import type { State } from '../store/state';
import type { Store } from '../store/store';
import type { Actions } from './actions';

export interface ChatProps {
  state: State;
  store: Store;
  actions: Actions;
}

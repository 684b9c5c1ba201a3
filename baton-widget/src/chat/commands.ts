import type {
  VisitorCommand,
  VisitorCommandName,
  VisitorResponse,
} from '@baton/core/commands/visitor';
import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { httpsCallable } from 'firebase/functions';
import type { Store } from '../store/store';
import type { Session } from './session';

type CommandFields = {
  [Name in VisitorCommandName]: Omit<VisitorCommand<Name>, 'widget_key'>;
}[VisitorCommandName];

export type RunCommand = (fields: CommandFields) => Promise<VisitorResponse>;

export function createCommandRunner(widgetKey: string, session: Session, store: Store): RunCommand {
  return async (fields) => {
    const { functions } = await session.signIn();
    const callVisitor = httpsCallable<VisitorCommand, VisitorResponse>(functions, 'visitor', {
      timeout: SEND_TIMEOUT_MS,
    });
    const { data } = await callVisitor({ ...fields, widget_key: widgetKey });
    store.persist({ clockOffsetMs: data.server_time - Date.now() });
    return data;
  };
}

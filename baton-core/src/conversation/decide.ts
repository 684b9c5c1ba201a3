import type { Conversation } from '../models/conversation';
import type { Action, Decision, DecisionContext } from './actions';
import { ChangeBuilder } from './change-builder';
import { decideAiAnswer, decideAiFailure } from './decide-ai';
import {
  decideAddTag,
  decideAssign,
  decideDetachTag,
  decideReleaseMember,
  decideRemoveTag,
  decideReturnToAi,
  decideSetStatus,
  decideTakeOver,
} from './decide-controls';
import {
  decideAskForHuman,
  decideNote,
  decideReply,
  decideVisitorMessage,
} from './decide-messages';
import { applyAutoReturnIfDue } from './transitions';

/** The conversation state machine. Pure: it performs no I/O and reads no clock. */
export function decideAction(
  conversation: Conversation,
  action: Action,
  context: DecisionContext,
): Decision {
  const change = new ChangeBuilder(conversation, context);
  switch (action.type) {
    case 'visitorMessage':
      return decideVisitorMessage(change, action);
    case 'askForHuman':
      return decideAskForHuman(change);
    case 'reply':
      return decideReply(change, action);
    case 'note':
      return decideNote(change, action);
    case 'takeOver':
      return decideTakeOver(change, action);
    case 'returnToAi':
      return decideReturnToAi(change, action);
    case 'assign':
      return decideAssign(change, action);
    case 'setStatus':
      return decideSetStatus(change, action);
    case 'addTag':
      return decideAddTag(change, action);
    case 'removeTag':
      return decideRemoveTag(change, action);
    case 'detachTag':
      return decideDetachTag(change, action);
    case 'releaseMember':
      return decideReleaseMember(change, action);
    case 'aiAnswer':
      return decideAiAnswer(change, action);
    case 'aiFailure':
      return decideAiFailure(change, action);
    case 'autoReturn':
      applyAutoReturnIfDue(change);
      return change.toDecision();
  }
}

import type {Context} from '../context';
import type {AnswerCache} from './answerCache';

/** What each file in routes/ is registered with. */
export interface RouteOptions {
  context: Context;
  answers: AnswerCache;
}

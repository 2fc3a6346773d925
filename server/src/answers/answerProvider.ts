import type { AnswerPrompt } from '@hushleaf/contract/answers';

export interface AnswerProvider {
  /** Resolves to the model's text, within `MAX_ANSWER_TIMEOUT_MS`. Rejects when `signal` aborts. */
  generateAnswer(prompt: AnswerPrompt, signal: AbortSignal): Promise<string>;
}

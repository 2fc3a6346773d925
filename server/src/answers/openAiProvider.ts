import { OpenAI } from 'openai';
import { z } from 'zod';
import type { AnswerProvider } from './answerProvider';

interface OpenAiOptions {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
  maxOutputTokens: number;
  /** Endpoints differ in which of the two parameters they accept. */
  tokenLimitParameter: 'max_tokens' | 'max_completion_tokens';
}

/** The client does not validate responses: an HTML page with status 200 resolves as a string. */
const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z
    .string()
    .refine((reason) => reason !== 'content_filter')
    .nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Calls `POST {baseUrl}/chat/completions` on an OpenAI-compatible endpoint. */
export function createOpenAiProvider(options: OpenAiOptions): AnswerProvider {
  const client = new OpenAI({
    baseURL: options.baseUrl,
    // The client requires a key even if the endpoint does not.
    apiKey: options.apiKey ?? 'unset',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async generateAnswer({ instructions, prompt }, signal) {
      // The client's own `timeout` does not cover a stalled response body, and on Node 20 an
      // `AbortSignal.timeout` inside `AbortSignal.any` can be garbage-collected before it fires.
      const timeoutController = new AbortController();
      const timer = setTimeout(() => timeoutController.abort(), options.timeoutMs);
      try {
        const completion = await client.chat.completions.create(
          {
            model: options.model,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: prompt },
            ],
            [options.tokenLimitParameter]: options.maxOutputTokens,
          },
          { signal: AbortSignal.any([signal, timeoutController.signal]) },
        );
        return completionSchema.parse(completion).choices[0].message.content;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

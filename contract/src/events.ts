import { z } from 'zod';
import { planSchema } from './subscription';

function defineEvent<
  Name extends string,
  Properties extends Record<string, z.ZodEnum | z.ZodBoolean>,
>(name: Name, properties: Properties) {
  return z.strictObject({ ...properties, name: z.literal(name) });
}

/**
 * `POST /events`, which responds with 204. This is the analytics allowlist. A property is a
 * boolean or an enumeration, so no event can carry free text or book data.
 */
export const analyticsEventSchema = z.discriminatedUnion('name', [
  defineEvent('appOpened', {}),
  defineEvent('onboardingCompleted', {}),
  defineEvent('bookAdded', { source: z.enum(['search', 'scan', 'manual', 'import']) }),
  defineEvent('bookFinished', {}),
  defineEvent('rereadStarted', {}),
  defineEvent('sessionStarted', { isBlocking: z.boolean() }),
  defineEvent('sessionEnded', { isEarly: z.boolean() }),
  defineEvent('noteCreated', { kind: z.enum(['note', 'quote', 'scannedQuote', 'voiceNote']) }),
  defineEvent('questionAnswered', { provider: z.enum(['onDevice', 'cloud']) }),
  defineEvent('goalSet', {}),
  defineEvent('imageShared', { layout: z.enum(['shelf', 'stack']) }),
  defineEvent('importCompleted', { source: z.enum(['goodreads', 'storygraph', 'clippings']) }),
  defineEvent('exportCompleted', { format: z.enum(['csv', 'json', 'markdown']) }),
  defineEvent('backupRestored', { source: z.enum(['file', 'cloud']) }),
  defineEvent('paywallViewed', {}),
  defineEvent('subscriptionStarted', { plan: planSchema }),
]);
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

import { receiptRequestSchema, subscriptionStatusSchema } from '@hushleaf/contract/subscription';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { SubscriptionService } from './subscriptionService';

export const subscriptionRoutes: FastifyPluginAsyncZod<{
  subscriptionService: SubscriptionService;
  receiptsPerMinute: number;
}> = async (server, { subscriptionService, receiptsPerMinute }) => {
  const response = { 200: subscriptionStatusSchema };
  const getStatus = async ({ anonymousIdHash }: FastifyRequest) =>
    (await subscriptionService.getSubscriber(anonymousIdHash)).status;

  server.get(
    '/subscription',
    { schema: { summary: 'Get the subscription status', response } },
    getStatus,
  );

  server.post(
    '/subscription/receipts',
    {
      config: { rateLimit: { max: receiptsPerMinute } },
      schema: { summary: 'Verify a store receipt', body: receiptRequestSchema, response },
    },
    async (request) => {
      await subscriptionService.submitReceipt(request.anonymousIdHash, request.body);
      return getStatus(request);
    },
  );
};

import type { Clock } from '@hushleaf/server/clock';
import { runTransaction } from '@hushleaf/server/database/runTransaction';
import { ApiError } from '@hushleaf/server/http/ApiError';
import type { ReceiptVerifier } from '@hushleaf/server/subscriptions/receiptVerifier';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import {
  getStorePath,
  phoneRequestSchema,
  storeRequestSchema,
  type StoreAccount,
  type StoreRequest,
  type StoreResponse,
} from '../../fakes/storeProtocol';
import {
  advanceAccount,
  applyRequest,
  assertOnline,
  listProducts,
  NEW_ACCOUNT,
} from './storeAccount';

/** Creates the fake store's routes, and a receipt verifier that reads the same accounts. */
export async function createDevStore(pool: Pool, clock: Clock) {
  await pool.query(
    'create table if not exists dev_store_accounts (id text primary key, account jsonb not null)',
  );

  const runRequest = (accountId: string, request: StoreRequest) =>
    runTransaction(pool, async (client) => {
      // The update changes nothing; it locks and returns an existing row.
      const { rows } = await client.query<{ account: StoreAccount }>(
        `insert into dev_store_accounts values ($1, $2)
         on conflict (id) do update set id = $1 returning account`,
        [accountId, NEW_ACCOUNT],
      );
      const storedAccount = rows[0]!.account;
      if (phoneRequestSchema.safeParse(request).success) assertOnline(storedAccount);
      const now = clock.now();
      const account = applyRequest(
        accountId,
        advanceAccount(accountId, storedAccount, now),
        request,
        now,
      );
      if (account !== storedAccount) {
        await client.query('update dev_store_accounts set account = $2 where id = $1', [
          accountId,
          account,
        ]);
        // The next status request then asks this store, instead of doing so within a day.
        await client.query(`update subscriptions set refresh_at = 'epoch' where reference = $1`, [
          accountId,
        ]);
      }
      return account;
    });

  const routes: FastifyPluginAsyncZod = async (server) => {
    server.post(
      getStorePath(':accountId'),
      {
        schema: { hide: true, params: z.object({ accountId: z.guid() }), body: storeRequestSchema },
      },
      async ({ params, body }): Promise<StoreResponse> => {
        const account = await runRequest(params.accountId, body);
        return { ...account, products: listProducts(account) };
      },
    );
  };

  const verifier: ReceiptVerifier = {
    verifyReceipt: (receipt) => verifier.fetchSubscription(receipt.split('.')[0]!),

    async fetchSubscription(accountId) {
      const { purchase } = z.guid().safeParse(accountId).success
        ? await runRequest(accountId, { operation: 'query' })
        : NEW_ACCOUNT;
      if (!purchase) throw new ApiError('receiptInvalid', 'receipt is not from this store');
      const { state, plan, expiresAt, isTrial, renewalPlan } = purchase;
      return {
        reference: accountId,
        entitlement: state === 'active' ? { plan, expiresAt, isTrial, renewalPlan } : null,
      };
    },
  };

  return { routes, verifier };
}

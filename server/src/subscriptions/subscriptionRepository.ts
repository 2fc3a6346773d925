import type { Plan, StoreName } from '@hushleaf/contract/subscription';
import { and, eq, getTableColumns, lte, not, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import { computeSha256 } from '../computeSha256';
import { runTransaction } from '../database/runTransaction';
import type { StoreSubscription } from './receiptVerifier';

const subscriptions = pgTable('subscriptions', {
  id: text().primaryKey(),
  store: text().$type<StoreName>().notNull(),
  reference: text().notNull(),
  quotaKey: text('quota_key').notNull(),
  plan: text().$type<Plan>(),
  expiresAt: timestamp('expires_at', { withTimezone: true }),
  isTrial: boolean('is_trial').notNull(),
  renewalPlan: text('renewal_plan').$type<Plan>(),
  isSuperseded: boolean('is_superseded').notNull().default(false),
  checkedAt: timestamp('checked_at', { withTimezone: true }).notNull(),
  refreshAt: timestamp('refresh_at', { withTimezone: true }).notNull(),
});
export type SubscriptionRow = typeof subscriptions.$inferSelect;

const links = pgTable('subscription_links', {
  anonymousIdHash: text('anonymous_id_hash').notNull(),
  subscriptionId: text('subscription_id').notNull(),
});

export interface SubscriptionSnapshot extends StoreSubscription {
  store: StoreName;
  /** When the request to the store began, in epoch milliseconds. */
  checkedAt: number;
  refreshAt: number;
}

function convertToRow({
  store,
  reference,
  entitlement,
  checkedAt,
  refreshAt,
}: SubscriptionSnapshot) {
  return {
    id: computeSha256(`${store}:${reference}`),
    store,
    reference,
    plan: entitlement?.plan ?? null,
    expiresAt: entitlement && new Date(entitlement.expiresAt),
    isTrial: entitlement?.isTrial ?? false,
    renewalPlan: entitlement?.renewalPlan ?? null,
    checkedAt: new Date(checkedAt),
    refreshAt: new Date(refreshAt),
  };
}

/** Ends the purchase `reference` permanently, even if it has not been submitted yet. */
async function markSuperseded(
  database: NodePgDatabase,
  successor: SubscriptionSnapshot,
  reference: string,
) {
  const row = {
    ...convertToRow({ ...successor, reference, entitlement: null }),
    isSuperseded: true,
  };
  const [predecessor] = await database
    .insert(subscriptions)
    .values({ ...row, quotaKey: row.id })
    .onConflictDoUpdate({ target: subscriptions.id, set: row })
    .returning();
  return predecessor;
}

async function copyLinks(database: NodePgDatabase, sourceId: string, targetId: string) {
  const copies = database
    .select({ anonymousIdHash: links.anonymousIdHash, subscriptionId: sql`${targetId}`.as('id') })
    .from(links)
    .where(eq(links.subscriptionId, sourceId));
  await database.insert(links).select(copies).onConflictDoNothing();
}

export function createSubscriptionRepository(pool: Pool) {
  const database = drizzle(pool);
  const isCurrent = not(subscriptions.isSuperseded);

  return {
    /** Lists the subscriptions linked to an ID, the one that runs longest first. */
    listSubscriptions: (anonymousIdHash: string): Promise<SubscriptionRow[]> =>
      database
        .select(getTableColumns(subscriptions))
        .from(links)
        .innerJoin(subscriptions, eq(subscriptions.id, links.subscriptionId))
        .where(and(eq(links.anonymousIdHash, anonymousIdHash), isCurrent))
        .orderBy(sql`${subscriptions.expiresAt} desc nulls last`, subscriptions.id),

    /** Stores `snapshot`, unless its row is superseded or newer, and returns the row's ID. */
    saveSnapshot: (snapshot: SubscriptionSnapshot): Promise<string> =>
      runTransaction(pool, async (client) => {
        const transaction = drizzle(client);
        const predecessor = snapshot.supersededReference
          ? await markSuperseded(transaction, snapshot, snapshot.supersededReference)
          : undefined;
        const row = convertToRow(snapshot);
        await transaction
          .insert(subscriptions)
          .values({ ...row, quotaKey: predecessor?.quotaKey ?? row.id })
          .onConflictDoUpdate({
            target: subscriptions.id,
            set: { ...row, quotaKey: predecessor?.quotaKey },
            setWhere: and(isCurrent, lte(subscriptions.checkedAt, row.checkedAt)),
          });
        if (predecessor) await copyLinks(transaction, predecessor.id, row.id);
        return row.id;
      }),

    /** Links an ID to a subscription, unless the subscription is superseded. */
    async addLink(anonymousIdHash: string, subscriptionId: string): Promise<void> {
      const link = database
        .select({
          anonymousIdHash: sql`${anonymousIdHash}`.as('hash'),
          subscriptionId: subscriptions.id,
        })
        .from(subscriptions)
        .where(and(eq(subscriptions.id, subscriptionId), isCurrent));
      await database.insert(links).select(link).onConflictDoNothing();
    },

    async postponeRefresh(subscriptionId: string, refreshAt: number): Promise<void> {
      await database
        .update(subscriptions)
        .set({ refreshAt: new Date(refreshAt) })
        .where(eq(subscriptions.id, subscriptionId));
    },
  };
}

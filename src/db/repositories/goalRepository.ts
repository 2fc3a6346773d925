import { eq } from 'drizzle-orm';
import type { Goal } from '@/domain/stats/goal';
import type { Executor } from '../database';
import { goals } from '../schema/stats';

export async function upsertGoal(executor: Executor, goal: Goal): Promise<void> {
  await executor.insert(goals).values(goal).onConflictDoUpdate({ target: goals.year, set: goal });
}

export async function deleteGoal(executor: Executor, year: number): Promise<void> {
  await executor.delete(goals).where(eq(goals.year, year));
}

export async function listGoalYears(executor: Executor): Promise<number[]> {
  return (await executor.select().from(goals)).map((goal) => goal.year);
}

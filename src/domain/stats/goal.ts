import { countDaysBetween, type LocalDate } from '../localDate';
import { getYearPeriod } from './periods';

export interface Goal {
  year: number;
  targetBooks: number;
}

export const MAX_GOAL_BOOKS = 9_999;

export function isValidTarget(targetBooks: number): boolean {
  return Number.isInteger(targetBooks) && targetBooks >= 1 && targetBooks <= MAX_GOAL_BOOKS;
}

interface GoalStatus {
  status: 'exceeded' | 'reached' | 'missed' | 'ahead' | 'behind' | 'onSchedule';
  /** Distance in books from the target or, while the goal is open, from the schedule. */
  count: number;
}

/** The schedule spreads the target evenly over the year and expects only whole books. */
export function getGoalStatus(goal: Goal, finishedCount: number, today: LocalDate): GoalStatus {
  const surplus = finishedCount - goal.targetBooks;
  if (surplus >= 0) return { status: surplus > 0 ? 'exceeded' : 'reached', count: surplus };
  const { start, end } = getYearPeriod(goal.year);
  if (today > end) return { status: 'missed', count: -surplus };

  const elapsedDayCount = Math.max(0, countDaysBetween(start, today) + 1);
  const yearDayCount = countDaysBetween(start, end) + 1;
  const scheduleDifference =
    finishedCount - Math.floor((goal.targetBooks * elapsedDayCount) / yearDayCount);
  return {
    status: scheduleDifference > 0 ? 'ahead' : scheduleDifference < 0 ? 'behind' : 'onSchedule',
    count: Math.abs(scheduleDifference),
  };
}

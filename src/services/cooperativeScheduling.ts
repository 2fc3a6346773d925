import { AppError } from '@/domain/appError';
import type { Steps } from '@/domain/steps';

const TIME_SLICE_MS = 40;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, at most once per time slice. */
  onProgress?(fraction: number): void;
}

/** @throws AppError `taskCancelled` once the task's signal is aborted. */
export type Checkpoint = (fraction: number) => Promise<void>;

/**
 * Returns the function that a long task awaits between small units of work. When the task has used
 * its time slice, it reports progress and yields to the event loop, so that the screen updates.
 */
export function createCheckpoint({ signal, onProgress }: TaskOptions = {}): Checkpoint {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new AppError('taskCancelled');
  };
}

/** Returns a checkpoint for the phase of a task that covers the progress range `from` to `to`. */
export function scaleCheckpoint(checkpoint: Checkpoint, from: number, to: number): Checkpoint {
  return (fraction) => checkpoint(from + (to - from) * fraction);
}

export async function runSteps<Result>(
  steps: Steps<Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await checkpoint(step.value);
  }
}

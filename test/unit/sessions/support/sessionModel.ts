import { MINUTE_MS } from '@/domain/localDate';

/** The expected state of one session. It accumulates durations and uses no timestamp. */
export function createSessionModel(plannedMinutes) {
  return { state: 'running', plannedMs: plannedMinutes * MINUTE_MS, readMs: 0, pauseLengthMs: 0 };
}

/** Returns the time until the session ends by itself. */
export function getModelRemainingMs({ state, plannedMs, readMs, pauseLengthMs }) {
  if (state === 'ended') return 0;
  if (state === 'running') return plannedMs - readMs;
  return Math.max(plannedMs - readMs, 15 * MINUTE_MS) - pauseLengthMs;
}

export function advanceModel(model, durationMs) {
  const remainingMs = getModelRemainingMs(model);
  const counter = model.state === 'running' ? 'readMs' : 'pauseLengthMs';
  return {
    ...model,
    [counter]: model[counter] + Math.min(durationMs, remainingMs),
    state: durationMs >= remainingMs ? 'ended' : model.state,
  };
}

export function applyModelCommand(model, commandName) {
  switch (`${commandName} ${model.state}`) {
    case 'pause running':
      return { ...model, state: 'paused', pauseLengthMs: 0 };
    case 'resume paused':
      return { ...model, state: 'running' };
    case 'extend running':
      return { ...model, plannedMs: Math.min(model.plannedMs + 5 * MINUTE_MS, 240 * MINUTE_MS) };
    default:
      return commandName === 'end' ? { ...model, state: 'ended' } : model;
  }
}

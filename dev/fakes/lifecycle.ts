import type { Lifecycle } from '@/platform/lifecycle';
import type { CreateState } from './state';

export function createFakeLifecycle(createState: CreateState) {
  const state = createState<{ process: 'foreground' | 'background' | 'killed' }>(
    'phone:lifecycle',
    { process: 'foreground' },
  );
  const lifecycle: Lifecycle = {
    subscribe: (listener) =>
      state.subscribe(({ process }, previous) => {
        if (process !== previous.process && process !== 'killed') listener(process);
      }),
  };
  return { ...lifecycle, state };
}

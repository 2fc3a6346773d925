import type { LocalNotification, Notifications } from '@/platform/notifications';
import type { FakeContext } from './device';

const omitNotification = (list: LocalNotification[], id: string) =>
  list.filter((notification) => notification.id !== id);

export function createFakeNotifications({
  clock,
  createState,
  lifecycle,
  permissions,
}: FakeContext) {
  const state = createState<Record<'scheduled' | 'delivered', LocalNotification[]>>(
    'phone:notifications',
    { scheduled: [], delivered: [] },
  );

  function deliverDueNotifications(): void {
    const isShown =
      permissions.state.getState().notifications &&
      lifecycle.state.getState().process !== 'foreground';
    for (const notification of state.getState().scheduled) {
      if (notification.deliverAtMs > clock.now()) continue;
      state.setState(({ scheduled, delivered }) => ({
        scheduled: omitNotification(scheduled, notification.id),
        delivered: isShown
          ? [...omitNotification(delivered, notification.id), notification]
          : delivered,
      }));
    }
  }
  clock.state.subscribe(deliverDueNotifications);

  const notifications: Notifications = {
    scheduleNotification: async (notification) =>
      state.setState(({ scheduled }) => ({
        scheduled: [...omitNotification(scheduled, notification.id), notification],
      })),
    removeNotification: async (id) =>
      state.setState(({ scheduled, delivered }) => ({
        scheduled: omitNotification(scheduled, id),
        delivered: omitNotification(delivered, id),
      })),
  };
  return { ...notifications, state, deliverDueNotifications };
}

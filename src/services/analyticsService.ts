import type { AnalyticsEvent } from '@hushleaf/contract/events';
import { readSetting } from '@/db/repositories/settingRepository';
import { appSettings } from '@/domain/settings';
import type { Dependencies } from './serviceContext';

export interface AnalyticsService {
  /** Sends `event` in the background if consent is "yes". A failed event is dropped. */
  trackEvent(event: AnalyticsEvent): void;
}

export function createAnalyticsService({
  api,
  database,
}: Dependencies<'api' | 'database'>): AnalyticsService {
  return {
    trackEvent(event) {
      database
        .read((executor) => readSetting(executor, appSettings.analyticsConsent))
        .then((consent) => (consent === 'yes' ? api.sendEvent(event) : undefined))
        .catch(() => undefined);
    },
  };
}

import type { Database } from '@/db/database';
import type { AnalyticsService } from './analyticsService';
import type { DeviceDependencies } from './dependencies';
import type { MediaService } from './mediaService';

interface ServiceContext extends DeviceDependencies {
  database: Database;
  analytics: AnalyticsService;
  media: MediaService;
}

/** The parameter of a service factory: only the dependencies named in `Names`. */
export type Dependencies<Names extends keyof ServiceContext> = Pick<ServiceContext, Names>;

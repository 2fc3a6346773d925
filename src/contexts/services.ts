import type { PlatformComponents } from '@/platform/platformComponents';
import type { Services } from '@/services/createServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponentsContext');

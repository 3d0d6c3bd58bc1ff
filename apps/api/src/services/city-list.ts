import type { City } from '@catkin/core/place/location';
import listed from '../../data/cities.json' with { type: 'json' };

/** From the SimpleMaps World Cities Database (CC BY 4.0), largest first. */
export const METRO_AREAS: readonly (City & { timezone: string })[] = listed;

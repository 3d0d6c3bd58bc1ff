import type { AdviceItem } from '@catkin/core/advice/advice-item';
import { MOLD_AND_DANDER_ADVICE } from './mold-and-dander';
import { OTHER_GAS_ADVICE } from './other-gases';
import { PARTICLE_AND_OZONE_ADVICE } from './particles-and-ozone';
import { POLLEN_ADVICE } from './pollen';
import { WHOLE_DAY_ADVICE } from './whole-day';

export const ADVICE_LIBRARY: readonly AdviceItem[] = [
  ...POLLEN_ADVICE,
  ...MOLD_AND_DANDER_ADVICE,
  ...PARTICLE_AND_OZONE_ADVICE,
  ...OTHER_GAS_ADVICE,
  ...WHOLE_DAY_ADVICE,
];

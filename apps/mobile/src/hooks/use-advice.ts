import type { AdviceItem } from '@catkin/core/advice/advice-item';
import { useQuery } from '@tanstack/react-query';
import { adviceQuery } from '../services/remote-data';
import { useAccount } from './use-account';

/** Empty until it has been fetched once. */
export function useAdviceLibrary(): AdviceItem[] {
  return useQuery(adviceQuery(useAccount())).data ?? [];
}

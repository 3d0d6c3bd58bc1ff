import type { Profile } from '@catkin/core/account/account';
import { cellId } from '@catkin/core/place/grid';
import type { Location, Place } from '@catkin/core/place/location';
import { useSuspenseQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Household } from '../db/household-queries';
import { householdQuery } from '../services/local-data';
import { useAccount, useProvided } from './use-account';

/** A household that has been through onboarding. */
export interface Family extends Household {
  home: Location;
  profiles: [Profile, ...Profile[]];
}

export const FamilyContext = createContext<Family | null>(null);

export function isFamily(household: Household): household is Family {
  return household.home !== null && household.profiles.length > 0;
}

export function useHousehold(): Household {
  return useSuspenseQuery(householdQuery(useAccount())).data;
}

export function useFamily(): Family {
  return useProvided(FamilyContext);
}

export function useSelectedProfile(): Profile {
  const { profiles } = useFamily();
  const profileId = useStore(useAccount().selection, (selection) => selection.profileId);
  return profiles.find(({ id }) => id === profileId) ?? profiles[0];
}

export function useViewedPlace(): { place: Place; isHome: boolean } {
  const { home } = useFamily();
  const place = useStore(useAccount().selection, ({ viewedPlace }) => viewedPlace) ?? home;
  return { place, isHome: cellId(place) === cellId(home) };
}

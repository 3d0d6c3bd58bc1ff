import { MAX_SAVED_PLACES, type City } from '@catkin/core/place/location';

const fullName = ({ name, country }: City): string => `${name}, ${country}`;

export const placeText = {
  near: (city: string): string => `Near ${city}`,
  currentLocation: 'Current location',
  fullName,
  switchFrom: (label: string): string => `${label}, change place`,
  switchTitle: 'Show the air in',
  myLocation: 'My location',
  citiesTitle: 'Cities',
  search: 'Search cities',
  noMatch: {
    title: 'No city by that name',
    body: 'Try the nearest large city, or use your phone’s location.',
  },
  unavailable: 'The city list needs a connection the first time.',
  noIndexes: 'Today’s indexes are unavailable',
  star: (city: City): string => `Save ${fullName(city)}`,
  full: `You can save up to ${MAX_SAVED_PLACES} places. Remove a star to add another.`,
  setHome: 'Set as my location',
  setHomeHint: 'Your location is where logs take their air from, and what alerts are for.',
  justLook: 'Just look at its air',
  homeSet: (name: string): string => `Your location is now ${name}`,
  homeIs: (name: string): string => `My location: ${name}`,
  followGps: 'Use my phone’s location',
  following: 'Following your phone',
  gpsProblem: {
    denied: 'Catkin may not use your location. You can allow it in your phone’s settings, or choose a city.',
    unavailable: 'Your phone could not find its location. Try again, or choose a city.',
  },
};

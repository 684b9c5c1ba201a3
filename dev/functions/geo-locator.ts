import { randomInt } from 'node:crypto';
import type { GeoLocation, GeoLocator } from '@baton/backend/clients/geo.client';

const LOCATIONS: [GeoLocation, ...GeoLocation[]] = [
  { country: 'United States', city: 'Portland' },
  { country: 'Canada', city: 'Halifax' },
  { country: 'United Kingdom', city: 'Bristol' },
  { country: 'Norway', city: 'Tromsø' },
  { country: 'Brazil', city: 'São Paulo' },
  { country: 'Japan', city: 'Kyoto' },
];

/** Returns a made-up location, because a loopback address has none. */
export const randomGeoLocator: GeoLocator = {
  locateAddress: () => Promise.resolve(LOCATIONS[randomInt(LOCATIONS.length)] ?? LOCATIONS[0]),
};

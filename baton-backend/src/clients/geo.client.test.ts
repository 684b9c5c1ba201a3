import { describe, expect, it } from 'vitest';
import { createGeoLocator } from './geo.client';

describe('the offline IP database', () => {
  const locator = createGeoLocator();

  it.each(['8.8.8.8', '2600::1'])('names the country and city of %s', async (ipAddress) => {
    expect(await locator.locateAddress(ipAddress)).toEqual({
      country: 'United States',
      city: expect.any(String),
    });
  });

  it('has no location for a loopback address', async () => {
    expect(await locator.locateAddress('127.0.0.1')).toEqual({ country: null, city: null });
  });
});

import { siteSchema } from '../siteSchema';

const SITE = { name: 'Marina site', lat: '25.0805', lng: '55.1403', radiusM: '200' };

it.each(['25.080', '25,080', ' 25.08 '])('reads the latitude "%s" as 25.08', (lat) => {
  expect(siteSchema.parse({ ...SITE, lat }).lat).toBe(25.08);
});

it.each([{ lat: '91' }, { lng: 'east' }, { radiusM: '49' }, { radiusM: '2001' }])('refuses %j', (overrides) => {
  expect(siteSchema.safeParse({ ...SITE, ...overrides }).success).toBe(false);
});

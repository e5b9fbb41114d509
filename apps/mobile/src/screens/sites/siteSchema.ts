import { z } from 'zod';

import { requireNumber, requireText } from '../../utils/fieldSchemas';

/** Unlike an amount, a coordinate has no thousands, so "25,080" and "25.080" both mean 25.08. */
function parseCoordinate(text: string): number | null {
  const value = Number(text.trim().replace(',', '.'));
  return text.trim() !== '' && Number.isFinite(value) ? value : null;
}

export const siteSchema = z.object({
  name: requireText('Enter a name', 80),
  lat: requireNumber('Set the location', { min: -90, max: 90, parse: parseCoordinate }),
  lng: requireNumber('Set the location', { min: -180, max: 180, parse: parseCoordinate }),
  radiusM: requireNumber('Enter a radius', { min: 50, max: 2000, maxDecimals: 0 }),
});

export type SiteValues = z.input<typeof siteSchema>;
export type Site = z.output<typeof siteSchema>;

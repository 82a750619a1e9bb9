import { z } from 'zod';

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A WGS 84 position in degrees. */
export type Coordinate = z.infer<typeof coordinateSchema>;

export const pointSchema = coordinateSchema.extend({
  label: z.string().optional(),
});

export type Point = z.infer<typeof pointSchema>;

export function isValidCoordinate({ lat, lng }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Maps an angle, or a difference of angles, into [-180, 180). */
export function normalizeDegrees(degrees: number): number {
  if (degrees >= -180 && degrees < 180) return degrees;
  return ((((degrees + 180) % 360) + 360) % 360) - 180;
}

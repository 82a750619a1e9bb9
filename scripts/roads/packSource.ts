import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { ROAD_TAGS } from 'domain/roads/road';
import { MAX_REQUEST_POINTS } from 'domain/routing/routeRequest';

export const SOURCE_DIRECTORY = join(__dirname, '../../roadbook');

export const CHECK_SOURCES = ['osm', 'geonames', 'published', 'none'] as const;

const MIN_LANDMARK_COUNT = 6;

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().trim().min(1);

const landmarkSchema = z.strictObject({
  name: textSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  elevationM: z.number(),
  distanceKm: z.number().nonnegative(),
  checkedAgainst: z.enum(CHECK_SOURCES),
});

const roadSchema = z
  .strictObject({
    id: idSchema,
    name: textSchema,
    region: textSchema,
    lengthKm: z.number().positive(),
    tags: z.array(z.enum(ROAD_TAGS)).min(2).max(3),
    freeInPack: z.boolean(),
    cyclistBusy: z.boolean(),
    description: textSchema,
    season: textSchema.optional(),
    tolls: textSchema.optional(),
    closureNote: z
      .string()
      .regex(/\b20\d\d\b/, 'closureNote must contain a date with its year')
      .optional(),
    closureSource: textSchema.optional(),
    landmarks: z
      .array(landmarkSchema)
      .min(MIN_LANDMARK_COUNT)
      .max(MAX_REQUEST_POINTS)
      .refine(
        (landmarks) =>
          landmarks.every(({ distanceKm }, index) =>
            index === 0
              ? distanceKm === 0
              : distanceKm > landmarks[index - 1].distanceKm,
          ),
        'distanceKm must start at 0 and increase',
      ),
  })
  .refine(
    ({ closureNote, closureSource }) => !closureNote === !closureSource,
    'closureNote and closureSource must be set together',
  );

const packSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  order: z.int().positive(),
  roads: z.array(roadSchema).min(1),
});

export type RoadSource = z.infer<typeof roadSchema>;
export type PackSource = z.infer<typeof packSchema>;

/** @throws Error that names `fileName` and the invalid line or field. */
export function parsePackSource(
  yamlText: string,
  fileName: string,
): PackSource {
  try {
    return packSchema.parse(parse(yamlText));
  } catch (cause) {
    const detail =
      cause instanceof z.ZodError
        ? z.prettifyError(cause)
        : (cause as Error).message;
    throw new Error(`${fileName} is invalid:\n${detail}`, { cause });
  }
}

/** Reads every YAML file in `directory`, in the packs' display order. */
export function readPackSources(directory: string): PackSource[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) =>
      parsePackSource(
        readFileSync(join(directory, fileName), 'utf8'),
        fileName,
      ),
    )
    .sort((first, second) => first.order - second.order);
}

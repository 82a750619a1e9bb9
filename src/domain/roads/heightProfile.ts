import type { Landmark, Road } from './road';

export interface HeightSample {
  distanceKm: number;
  elevationM: number;
}

export interface SteepestSection {
  startKm: number;
  endKm: number;
  gradePercent: number;
  /** For an outline: the two landmarks between which the grade is an average. */
  between: [Landmark, Landmark] | null;
}

export interface HeightProfile {
  samples: HeightSample[];
  lowest: HeightSample;
  highest: HeightSample;
  steepest: SteepestSection;
}

/** Over a shorter distance, the error of a height exceeds the real rise. */
const MIN_SECTION_KM = 0.5;

function listSamples({
  lineKind,
  landmarks,
  elevations,
  lengthKm,
}: Road): HeightSample[] {
  return elevations.map((elevationM, index) => ({
    elevationM,
    distanceKm:
      lineKind === 'outline'
        ? landmarks[index].distanceKm
        : (lengthKm * index) / (elevations.length - 1),
  }));
}

/** A descent counts too, because the road can be driven either way. */
function findSteepestSection(
  road: Road,
  samples: HeightSample[],
): SteepestSection {
  const sections = samples.flatMap((start, startIndex): SteepestSection[] => {
    const endIndex = samples.findIndex(
      ({ distanceKm }) => distanceKm >= start.distanceKm + MIN_SECTION_KM,
    );
    if (endIndex < 0) return [];
    const end = samples[endIndex];
    const runM = (end.distanceKm - start.distanceKm) * 1000;
    return [
      {
        startKm: start.distanceKm,
        endKm: end.distanceKm,
        gradePercent:
          (100 * Math.abs(end.elevationM - start.elevationM)) / runM,
        between:
          road.lineKind === 'outline'
            ? [road.landmarks[startIndex], road.landmarks[endIndex]]
            : null,
      },
    ];
  });
  return sections.reduce((steepest, section) =>
    section.gradePercent > steepest.gradePercent ? section : steepest,
  );
}

export function computeHeightProfile(road: Road): HeightProfile {
  const samples = listSamples(road);
  return {
    samples,
    lowest: samples.reduce((lowest, sample) =>
      sample.elevationM < lowest.elevationM ? sample : lowest,
    ),
    highest: samples.reduce((highest, sample) =>
      sample.elevationM > highest.elevationM ? sample : highest,
    ),
    steepest: findSteepestSection(road, samples),
  };
}

/** A segment with fewer than two points draws nothing, and Garmin software refuses a file that has one. */
export function dropShortSegments<Vertex>(
  segments: readonly Vertex[][],
): Vertex[][] {
  return segments.filter((segment) => segment.length > 1);
}

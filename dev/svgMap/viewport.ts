import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';
import { CAMERA_MARGIN, type MapInsets } from 'services/interfaces/mapView';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** A Web Mercator view: pixel = world position in radians × `scale` + (`x`, `y`). */
export interface Viewport extends Pixel {
  scale: number;
}

const MIN_SCALE = 60;
const MAX_SCALE = 2e7;

function toWorld({ lat, lng }: Coordinate): Pixel {
  return {
    x: lng * RADIANS_PER_DEGREE,
    y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function projectToPixel(
  viewport: Viewport,
  coordinate: Coordinate,
): Pixel {
  const world = toWorld(coordinate);
  return {
    x: world.x * viewport.scale + viewport.x,
    y: world.y * viewport.scale + viewport.y,
  };
}

export function unprojectPixel(
  viewport: Viewport,
  { x, y }: Pixel,
): Coordinate {
  return {
    lat:
      Math.atan(Math.sinh((viewport.y - y) / viewport.scale)) /
      RADIANS_PER_DEGREE,
    lng: (x - viewport.x) / viewport.scale / RADIANS_PER_DEGREE,
  };
}

export function fitViewport(
  box: BoundingBox,
  { width, height }: Size,
  insets: MapInsets,
): Viewport {
  const topLeft = toWorld({ lat: box.north, lng: box.west });
  const bottomRight = toWorld({ lat: box.south, lng: box.east });
  const visibleHeight = height - insets.top - insets.bottom;
  const scale = Math.max(
    MIN_SCALE,
    Math.min(
      (width - 2 * CAMERA_MARGIN) / (bottomRight.x - topLeft.x),
      (visibleHeight - 2 * CAMERA_MARGIN) / (bottomRight.y - topLeft.y),
    ),
  );
  return {
    scale,
    x: width / 2 - ((topLeft.x + bottomRight.x) / 2) * scale,
    y:
      insets.top +
      visibleHeight / 2 -
      ((topLeft.y + bottomRight.y) / 2) * scale,
  };
}

export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Pixel,
): Viewport {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(MAX_SCALE, viewport.scale * factor),
  );
  const ratio = scale / viewport.scale;
  return {
    scale,
    x: focus.x + (viewport.x - focus.x) * ratio,
    y: focus.y + (viewport.y - focus.y) * ratio,
  };
}

export function measureMetersPerPixel(
  viewport: Viewport,
  pixel: Pixel,
): number {
  return (
    (EARTH_RADIUS_M *
      Math.cos(unprojectPixel(viewport, pixel).lat * RADIANS_PER_DEGREE)) /
    viewport.scale
  );
}

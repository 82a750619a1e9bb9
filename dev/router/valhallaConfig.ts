import { MAX_REQUEST_POINTS } from 'domain/routing/routeRequest';

const COSTING_LIMITS = {
  max_distance: 2_000_000,
  max_locations: MAX_REQUEST_POINTS,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** The settings that Valhalla requires or that Bendwise changes. Its own generator of a full file needs Python. */
export function createValhallaConfig(
  tileDirectory: string,
  elevationDirectory?: string,
): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, concurrency: 2 },
    additional_data: { elevation: elevationDirectory },
    loki: {
      actions: ['route', 'height'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: {
      mode: 'auto',
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: {
      allow_hard_exclusions: true,
      auto: COSTING_LIMITS,
      motorcycle: COSTING_LIMITS,
      pedestrian: {
        ...COSTING_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      skadi: { max_shape: 750_000, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance_contour: 0,
        max_distance: 0,
        max_locations: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_alternates: 2,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_radius: 200,
      max_reachability: 100,
      max_timedep_distance: 500_000,
    },
  };
}

export { RouteThumbnailRow as RouteSummary } from './RouteThumbnailRow';

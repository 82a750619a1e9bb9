export { SharedRoutePreviewScreen as SharedRouteScreen } from './SharedRoutePreviewScreen';

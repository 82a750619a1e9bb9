export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Local name of the app's extension element that marks the first `rtept` after a gap. */
export const GAP_ELEMENT = 'followsGap';

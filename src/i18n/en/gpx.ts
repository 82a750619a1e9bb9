export const gpx = {
  importTitle: 'Import GPX',
  reading: 'Reading the file…',
  percentRead: '{{percent}}%',
  keptWhileLocked: 'Your file will open here as soon as you have Pro.',
  chooseAnother: 'Choose another file',
  pickFailed:
    'That file could not be fetched. Download it to your phone, then try again.',
  defaultName: 'Imported route',
  numberedName: '{{name}} {{number}}',
  fromFile: 'From a GPX file',
  gapCount_one: '{{count}} gap',
  gapCount_other: '{{count}} gaps',
  gapsTitle_one: 'This route has a gap',
  gapsTitle_other: 'This route has {{count}} gaps',
  gapsMessage: 'Gaps add nothing to the distance.',
  saveToLibrary: 'Save to Library',
  routeCount: '{{count}} routes found',
  selectedCount: '{{count}} selected',
  selectAll: 'Select all',
  selectNone: 'Select none',
  saveRoutes_zero: 'Choose routes to save',
  saveRoutes_one: 'Save {{count}} route',
  saveRoutes_other: 'Save {{count}} routes',
  routesSaved_one: 'Saved to your Library',
  routesSaved_other: '{{count}} routes saved to your Library',
  saveFailed:
    'Saved {{savedCount}} of {{selectedCount}}. Check that your phone has free space, then save again.',
  export: {
    title: 'Export GPX',
    route: 'As a route',
    routeDetail: 'For directions. Your sat nav may recalculate it.',
    track: 'As a track',
    trackDetail:
      'The exact line, for a sat nav that would recalculate it or that limits route points.',
    noLine: 'There is no line to export.',
    failed:
      'The GPX file could not be made. Check that your phone has free space.',
  },
  errors: {
    unreadable: {
      title: 'This file could not be opened',
      message:
        'It may have been moved or deleted. Save it to your phone, then choose it again.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'It is {{sizeMb}} MB and the limit is {{limitMb}} MB. Export one ride at a time.',
    },
    empty: {
      title: 'This file is empty',
      message: 'Download or export it again.',
    },
    notGpx: {
      title: 'This is not a GPX file',
      message:
        'Export the route as GPX from the app that made it. Unpack a ZIP file first.',
    },
    truncated: {
      title: 'This file is incomplete',
      message:
        'It ends part-way through, so the download was probably cut short. Download or export it again.',
    },
    malformed: {
      title: 'This file is damaged',
      message:
        'It cannot be read past line {{lineNumber}}. Download or export it again.',
    },
    invalidPosition: {
      title: 'This file has an invalid position',
      message:
        'Line {{lineNumber}} gives latitude “{{latitude}}” and longitude “{{longitude}}”. Correct that point or export the file again.',
    },
    tooManyPaths: {
      title: 'This file has too many tracks',
      message:
        'The limit is {{limit}} tracks and routes in one file. Export fewer at a time.',
    },
    onlyWaypoints: {
      title: 'This file has only waypoints',
      message:
        'It marks places but not the roads between them. Export it again with the track or route included.',
    },
    noPath: {
      title: 'This file has no track or route',
      message:
        'A route needs at least two joined points. Export it again with the track or route included.',
    },
    cancelled: {
      title: 'Import cancelled',
      message: 'Nothing was saved.',
    },
  },
} as const;

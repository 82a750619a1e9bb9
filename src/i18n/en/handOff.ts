export const handOff = {
  title: 'Navigate',
  appChoice: 'Navigation app',
  apps: { googleMaps: 'Google Maps', appleMaps: 'Apple Maps', waze: 'Waze' },
  wholeRoute: 'The whole route',
  restOfRoute: 'The rest of the route',
  leg: 'Leg {{number}}',
  legOfCount: 'Leg {{number}} of {{legCount}}',
  legFigures_one: '{{distance}} · {{count}} stop',
  legFigures_other: '{{distance}} · {{count}} stops',
  allLegs: 'All legs',
  legsAhead: 'Legs ahead',
  opened: 'Opened',
  noMotorways: 'No motorways',
  noTolls: 'No tolls',
  openRoute: 'Open in {{app}}',
  openLeg: 'Open leg {{number}} in {{app}}',
  stopsNote:
    'The stops keep {{app}} on your roads. Between them it picks its own way, so it may differ a little.',
  legsNote:
    '{{app}} can’t hold the whole route, so come back here at the end of each leg.',
  gapsNote: 'This route has gaps, and {{app}} finds a way across them.',
  startOnlyTitle: 'To the start only',
  startOnlyMessage:
    '{{app}} takes one destination, so it can’t follow this route. Google Maps can.',
  olderAppleMapsMessage:
    'Apple Maps needs iOS 18.4 to follow a route with stops. Google Maps can do it now.',
  openStart: 'Take me to the start',
  failedTitle: '{{app}} could not be opened',
  failedMessage: 'Check that it is installed, or choose another app.',
} as const;

export const preview = {
  map: 'Map of the route',
  distance: 'Distance',
  driveTime: 'Est. drive time',
  bends: 'Bends',
  bumps_one: '≥ {{count}} speed bump · a minimum, from volunteer map data',
  bumps_other: '≥ {{count}} speed bumps · a minimum, from volunteer map data',
  bumpsPending: 'Counting speed bumps…',
  bumpsUnavailable: 'Speed bump data unavailable',
  viewpoints: 'Viewpoints: {{names}}',
  noViewpoints: 'No viewpoints were near this route',
  startRecording: 'Start recording',
  options: {
    label: 'Route options',
    bestMatch: 'Best match',
    fewestBumps: 'Fewest bumps',
    twistiest: 'Twistiest',
    shortest: 'Shortest',
    alternative: 'Option {{number}}',
  },
  directions: {
    north: 'N',
    northEast: 'NE',
    east: 'E',
    southEast: 'SE',
    south: 'S',
    southWest: 'SW',
    west: 'W',
    northWest: 'NW',
  },
  outcomes: {
    directRouteLonger: {
      title: 'The direct route is longer than {{target}}',
      message: 'This is the direct way through your points.',
    },
    outsideTarget: {
      title: 'No route came close to {{target}}',
      message:
        'This is the closest one. It does not use up one of today’s routes.',
    },
  },
  names: {
    loop: '{{twistiness}} loop {{direction}}, {{date}}',
    oneWay: '{{twistiness}} route {{direction}}, {{date}}',
  },
} as const;

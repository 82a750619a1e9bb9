import { runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

const STATUS = {
  title: 'Recording your drive',
  elapsedTime: '34:12',
  distance: '26.4 km',
  speed: '68 km/h',
  labels: { elapsedTime: 'Elapsed', distance: 'Distance', speed: 'Speed' },
  staleTitle: 'No recent GPS',
  timerStartMs: 1_800_000_000_000,
};

const COMPONENT_NAMES = ['HStack', 'Image', 'Text', 'VStack'];
const MODIFIER_NAMES = [
  'activityBackgroundTint',
  'font',
  'foregroundStyle',
  'frame',
  'lineLimit',
  'minimumScaleFactor',
  'monospacedDigit',
  'multilineTextAlignment',
  'padding',
];

/** The string that an iOS release build hands to the widget extension. */
function compileLayout() {
  const { code } = transformFileSync(
    require.resolve('./liveActivityLayout.tsx'),
    {
      presets: ['babel-preset-expo'],
      caller: {
        name: 'metro',
        bundler: 'metro',
        platform: 'ios',
        engine: 'hermes',
        isDev: false,
        supportsReactCompiler: true,
      },
    },
  );
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports.renderLiveActivity;
}

const layoutSource = compileLayout();

/** Evaluates the string as the extension does: with the library's globals, and nothing of the app. */
function renderLayout(status, environment = {}) {
  const createElement = (type, props) => ({ type, ...props });
  const globals = {
    ...Object.fromEntries(COMPONENT_NAMES.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIER_NAMES.map((name) => [name, () => name])),
    _jsx: createElement,
    _jsxs: createElement,
  };
  return runInNewContext(`(${layoutSource})`, globals)(status, environment);
}

function listTexts(element) {
  if (element.timerInterval)
    return [`timer from ${element.timerInterval.lower.getTime()}`];
  if (element.type === 'Text') return [element.children];
  return [element.children ?? []].flat().flatMap(listTexts);
}

test('the banner shows a running clock, the distance and the speed', () => {
  expect(listTexts(renderLayout(STATUS).banner)).toEqual([
    'Recording your drive',
    'timer from 1800000000000',
    'Elapsed',
    '26.4 km',
    'Distance',
    '68 km/h',
    'Speed',
  ]);
});

test('a paused drive shows a fixed time', () => {
  expect(
    listTexts(renderLayout({ ...STATUS, timerStartMs: null }).banner),
  ).toContain('34:12');
});

test('a stale activity says so, and shows neither a running clock nor a speed', () => {
  expect(listTexts(renderLayout(STATUS, { isStale: true }).banner)).toEqual([
    'No recent GPS',
    '34:12',
    'Elapsed',
    '26.4 km',
    'Distance',
    '–',
    'Speed',
  ]);
});

test('the Dynamic Island has its compact, minimal and expanded regions', () => {
  expect(renderLayout(STATUS)).toMatchObject({
    compactLeading: { type: 'Image' },
    compactTrailing: { children: '26.4 km' },
    minimal: { type: 'Image' },
    expandedBottom: { type: 'HStack' },
  });
});

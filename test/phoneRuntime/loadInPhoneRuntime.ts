import { build } from 'esbuild';
import { getRandomValues } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

/** What V8 has and Hermes lacks. A new context already has no Node or browser global. */
const MISSING_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toBase64',
  'globalThis.Atomics',
  'globalThis.FinalizationRegistry',
  'globalThis.Iterator',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
];

const SET_UP_SCRIPT = `
  ${MISSING_IN_HERMES.map((name) => `delete ${name};`).join('\n')}
  {
    const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
    for (const helper of Object.getOwnPropertyNames(iteratorPrototype)) delete iteratorPrototype[helper];
  }
  globalThis.global = globalThis.window = globalThis.self = globalThis;
`;

/** What Hermes, React Native and react-native-get-random-values provide natively. */
const NATIVE_GLOBALS = {
  HermesInternal: {},
  TextEncoder,
  atob,
  btoa,
  clearTimeout,
  console,
  crypto: { getRandomValues },
  navigator: { product: 'ReactNative' },
  performance: { now: () => performance.now() },
  process: { env: { NODE_ENV: 'production' } },
  queueMicrotask,
  setTimeout,
};

/** Metro replaces the files that a package maps in its `react-native` field; esbuild does not. */
const exodusNativeFiles = {
  name: 'exodus-native-files',
  setup({ onLoad }) {
    const root = dirname(require.resolve('@exodus/bytes/hex.js'));
    const manifest = JSON.parse(readFileSync(join(root, 'package.json')));
    const replacements = new Map(
      Object.entries(manifest['react-native']).map(([source, target]) => [
        join(root, source),
        join(root, target),
      ]),
    );
    onLoad({ filter: /@exodus/ }, ({ path }) =>
      replacements.has(path)
        ? { contents: readFileSync(replacements.get(path)) }
        : undefined,
    );
  },
};

/**
 * Bundles `entryPath` with Metro's resolution rules, runs it in a context with a phone's globals
 * and returns its exports. An import of a Node built-in fails to resolve.
 */
export async function loadInPhoneRuntime(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    inject: [join(__dirname, 'installPolyfills.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'entry',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    tsconfig: join(__dirname, '../../tsconfig.json'),
    plugins: [exodusNativeFiles],
  });
  const context = createContext({ ...NATIVE_GLOBALS });
  runInContext(SET_UP_SCRIPT, context);
  runInContext(outputFiles[0].text, context);
  return context.entry;
}

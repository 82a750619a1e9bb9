import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/?(dev|test|benchmarks|scripts)\/|\.test\.tsx?$/;

/** Compiles the project at `projectRoot` to Hermes bytecode for both platforms, and returns the output directory. */
function exportBundles(projectRoot: string, outputName: string): string {
  const outputDirectory = resolve(projectRoot, 'dist', outputName);
  rmSync(outputDirectory, { recursive: true, force: true });
  const platformOptions = PLATFORMS.flatMap((platform) => [
    '--platform',
    platform,
  ]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformOptions,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: projectRoot,
      env: {
        ...process.env,
        ...parseEnv(readFileSync('config/check.env', 'utf8')),
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}

function listModules(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (
          JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')) as {
            sources: string[];
          }
        ).sources,
    );
}

function checkReleaseBundle(platform: string, modules: string[]): void {
  // Without the app's own modules in the expected form, the search below would prove nothing.
  if (!modules.some((path) => /^\/?src\/startApp\.tsx$/.test(path))) {
    throw new Error(
      `The ${platform} source map does not list src/startApp.tsx`,
    );
  }
  const developmentModules = modules.filter((path) =>
    DEVELOPMENT_MODULE.test(path),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle holds development modules:\n${developmentModules.join('\n')}`,
    );
  }
  console.log(
    `${platform} release bundle: ${modules.length} modules, none from dev/ or test/`,
  );
}

const releaseDirectory = exportBundles('.', 'release');
for (const platform of PLATFORMS)
  checkReleaseBundle(platform, listModules(releaseDirectory, platform));

const phoneDirectory = exportBundles('dev/phone', 'phone');
for (const platform of PLATFORMS) {
  console.log(
    `${platform} dev/phone bundle: ${listModules(phoneDirectory, platform).length} modules`,
  );
}

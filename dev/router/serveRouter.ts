import { parseArgs } from 'node:util';

import { startRouterServer } from './startRouterServer';

const USAGE =
  'Usage: npm run dev:router -- <file.osm.pbf> [--port 8002] [--elevation <directory>]';

async function serveRouter(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: 'string', default: '8002' },
      elevation: { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  console.log(`Preparing routing tiles for ${positionals[0]}`);
  const { baseUrl } = await startRouterServer(positionals[0], {
    port: Number(values.port),
    elevationDirectory: values.elevation,
  });
  console.log(
    `Valhalla is listening at ${baseUrl}. Set this as the router address in .env.`,
  );
}

serveRouter().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

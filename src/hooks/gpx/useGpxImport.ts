import { useEffect, useState } from 'react';

import { createRouteFromGpx } from 'domain/gpx/createRouteFromGpx';
import { GpxError } from 'domain/gpx/gpxError';
import { extractGpxFileName, removeGpxExtension } from 'domain/gpx/gpxFileName';
import type { ReadOptions } from 'domain/gpx/readGpx';
import type { Route } from 'domain/routes/route';
import { hasFeature } from 'domain/tiers/limits';
import { useServices } from 'hooks/common/useServices';
import { useProGate } from 'hooks/pro/useProGate';
import type { StackParams } from 'navigators/routeParams';
import type { Services } from 'services/createServices';
import { importGpxFile } from 'services/gpx/importGpxFile';
import { createInterfaceYielder } from 'services/createInterfaceYielder';

type ImportRequest = StackParams['GpxImport'];

type ImportState =
  | { status: 'locked' }
  | { status: 'reading'; fraction: number }
  | { status: 'failed'; error: GpxError }
  | { status: 'ready'; routes: Route[] };

export type GpxImport = ImportState & { fileName: string | null };

function resolveFileName({ uri, fileName }: ImportRequest): string | null {
  return fileName ?? extractGpxFileName(uri);
}

async function loadRoutes(
  { gpxFiles, clock, generateId, i18n }: Services,
  request: ImportRequest,
  options: ReadOptions,
): Promise<Route[]> {
  const entries = await importGpxFile(gpxFiles, request.uri, options);
  const createdAt = new Date(clock.getTime()).toISOString();
  const name =
    removeGpxExtension(resolveFileName(request) ?? '') ||
    i18n.t('gpx.defaultName');
  return entries.map((entry, index) =>
    createRouteFromGpx(entry, {
      id: generateId(),
      createdAt,
      defaultName:
        entries.length === 1
          ? name
          : i18n.t('gpx.numberedName', { name, number: index + 1 }),
    }),
  );
}

function deleteCopy({ gpxFiles }: Services, uri: string): void {
  gpxFiles
    .deleteTemporaryCopy(uri)
    .catch((error: unknown) =>
      console.warn('Deleting the copy of a GPX file failed', error),
    );
}

/**
 * Reads the requested file as soon as the tier allows it. Unmounting cancels the read.
 * A new `request` object starts again even for the same URI, which iOS reuses for a new copy.
 */
export function useGpxImport(request: ImportRequest): GpxImport {
  const services = useServices();
  const { tier } = useProGate();
  const [update, setUpdate] = useState<{
    request: ImportRequest;
    state: ImportState;
  }>();

  // A downgrade does not take away a file that is already open.
  const isAllowed = hasFeature(tier, 'gpx') || update?.request === request;

  useEffect(() => {
    if (!isAllowed) return;
    const controller = new AbortController();
    const setState = (state: ImportState): void => {
      if (!controller.signal.aborted) setUpdate({ request, state });
    };
    loadRoutes(services, request, {
      signal: controller.signal,
      onProgress: (fraction) => setState({ status: 'reading', fraction }),
      yieldToInterface: createInterfaceYielder(),
    })
      .then(
        (routes) => setState({ status: 'ready', routes }),
        (cause: unknown) =>
          setState({
            status: 'failed',
            error:
              cause instanceof GpxError
                ? cause
                : new GpxError('unreadable', { cause }),
          }),
      )
      .finally(() => deleteCopy(services, request.uri));
    return () => controller.abort();
  }, [services, request, isAllowed]);

  // A free user's copy is never read. It is kept for an upgrade until the screen closes.
  const { uri } = request;
  useEffect(() => () => deleteCopy(services, uri), [services, uri]);

  const fileName = resolveFileName(request);
  if (!isAllowed) return { status: 'locked', fileName };
  return update?.request === request
    ? { ...update.state, fileName }
    : { status: 'reading', fraction: 0, fileName };
}

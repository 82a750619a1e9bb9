import type { z } from 'zod';

import { ProviderError } from 'domain/routing/providerError';

const PROVIDER_TIMEOUT_MS = 15_000;

export interface ProviderEndpoint {
  baseUrl: string;
  /** Defaults to PROVIDER_TIMEOUT_MS. It includes reading the body. */
  timeoutMs?: number;
}

export interface HttpRequest {
  /** Path and query, starting with a slash. */
  path: string;
  /** A request with content is a POST. */
  content?: { type: string; body: string };
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** @throws ProviderError `timeout` or `offline`. After cancellation by `signal` it rethrows the error of fetch. */
export async function sendRequest(
  { baseUrl, timeoutMs = PROVIDER_TIMEOUT_MS }: ProviderEndpoint,
  { path, content, signal }: HttpRequest,
): Promise<HttpResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method: content ? 'POST' : 'GET',
      headers: {
        Accept: 'application/json',
        'User-Agent': 'Bendwise',
        ...(content && { 'Content-Type': content.type }),
      },
      body: content?.body,
      credentials: 'omit',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    // expo/fetch rejects with one error type for every cause, so only the signals tell them apart.
    if (signal?.aborted) throw cause;
    throw timeoutSignal.aborted
      ? new ProviderError(
          'timeout',
          `No response from ${baseUrl} within ${timeoutMs} ms`,
          { cause },
        )
      : new ProviderError('offline', `Cannot connect to ${baseUrl}`, { cause });
  }
}

/** @throws ProviderError `refused` for a status other than 200, `invalidResponse` for a body that fails `schema`. */
export function parseJsonResponse<Body>(
  { status, body }: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  if (status !== 200) {
    throw new ProviderError(
      'refused',
      `The provider answered with HTTP status ${status}`,
    );
  }
  try {
    return schema.parse(JSON.parse(body));
  } catch (cause) {
    throw new ProviderError(
      'invalidResponse',
      'The response body does not match the expected schema',
      { cause },
    );
  }
}

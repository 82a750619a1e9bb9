/** Matches the link page and `bendwise://r`, allowing for apps that append a query or escape the #. */
const LINK_PATTERN =
  /\/r(?:\/(?:index\.html)?)?(?:\?[^#\s]{0,500})?(?:(?:#|%23)([\w-]*)|$)/;

/** The payload is the fragment, which browsers do not send to the server. */
export function formatLinkUrl(siteUrl: string, payload: string): string {
  return `${siteUrl}/r/#${payload}`;
}

/**
 * Finds the payload in a URL, or in a message that contains one.
 * @returns Null when `text` has no route link; an empty string when the link has lost its fragment.
 */
export function extractLinkPayload(text: string): string | null {
  const match = LINK_PATTERN.exec(text.trim());
  return match && (match[1] ?? '');
}

/** URLs and text that pass between the app and the rest of the phone. */
export interface Links {
  /** The URL that launched the app, with its fragment. Null from the second call on. */
  consumeLaunchUrl(): Promise<string | null>;
  /** Reports URLs that arrive while the app runs. Returns a function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens the system share sheet. Also resolves when the user cancels it. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Empty when the clipboard holds no text or the user refuses access. */
  pasteText(): Promise<string>;
  /** Passes `url` to another app. Rejects when none can open it. */
  openUrl(url: string): Promise<void>;
  /** Shows `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

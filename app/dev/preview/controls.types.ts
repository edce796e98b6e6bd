/** What Playwright can do in the preview beyond tapping and typing. */
export interface PreviewControls {
  isReady(): boolean;
  signIn(session: { token: string }): Promise<void>;
  /** Returns false until the navigator that holds the route is mounted. */
  navigate(routeName: string, params?: object): boolean;
  changeLanguage(language: 'en' | 'id'): Promise<void>;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
    /** Set by Playwright, so that one export serves an API on any port. */
    previewApiUrl?: string;
  }
}

/** What Playwright can do in the preview beyond tapping and typing. */
export interface PreviewControls {
  /** Returns false until the navigator that holds the route is mounted. */
  navigate(routeName: string, params?: object): boolean;
  changeLanguage(language: 'en' | 'id'): Promise<void>;
}

/** What Playwright sets before the preview starts. */
export interface PreviewOptions {
  apiUrl: string;
  /** Signs the tab in with this session on its first load. */
  token?: string;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
    previewOptions?: PreviewOptions;
  }
}

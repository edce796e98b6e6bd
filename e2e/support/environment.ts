/** Reads a variable that a web server or the global setup has set. */
export function getEnvironmentValue(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; run the tests through playwright.config.ts.`);
  return value;
}

export function getApiUrl(): string {
  return getEnvironmentValue('E2E_API_URL');
}

import type { Locator } from '@playwright/test';

/**
 * Activates a button or link of the payment page by keyboard. A click can miss it while the frame
 * loads: the app's skeleton is removed from over the frame, and the page's font is swapped in.
 */
export function pressPaymentControl(control: Locator): Promise<void> {
  return control.press('Enter');
}

import { screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the button, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findButton(name));
}

/** For a sheet's button that has the same name as the button that opened the sheet. */
export async function pressSheetButton(name: string | RegExp): Promise<void> {
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
  if (!sheet) throw new Error(`No sheet is open to hold the button ${name}.`);
  await userEvent.press(await within(sheet).findByRole('button', { name }));
}

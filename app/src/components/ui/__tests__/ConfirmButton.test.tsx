import { getButton } from '@dev/testing/buttons';
import { renderComponent } from '@dev/testing/render-component';
import { advanceTime } from '@dev/testing/timers';
import { QueryClient, useMutation } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConfirmButton } from '../ConfirmButton';

const queryClient = new QueryClient();
const SHEET = { title: 'Delete this item?', message: 'It is gone for good.', confirmLabel: 'Yes' };
const ERROR_MESSAGE = /^Something went wrong/;

function DeleteButton({ deleteItem }: { deleteItem: () => Promise<void> }) {
  const deletion = useMutation({ mutationFn: deleteItem }, queryClient);
  return (
    <ConfirmButton
      label="Delete"
      sheet={SHEET}
      mutation={deletion}
      onConfirm={(closeSheet) => deletion.mutate(undefined, { onSuccess: closeSheet })}
    />
  );
}

function confirmDeletion(deleteItem: () => Promise<void>) {
  renderComponent(<DeleteButton deleteItem={deleteItem} />);
  fireEvent.press(getButton('Delete'));
  fireEvent.press(getButton('Yes'));
}

it('closes the sheet after the action succeeds', async () => {
  confirmDeletion(() => Promise.resolve());

  await waitFor(() => expect(screen.queryByText(SHEET.title)).toBeNull());
});

it('disables the confirmation while the action is pending', async () => {
  confirmDeletion(() => new Promise(() => {}));

  await waitFor(() => expect(getButton('Yes')).toBeDisabled());
});

it('shows the failure of the action', async () => {
  confirmDeletion(() => Promise.reject(new Error('failed')));

  expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('reopens without the previous failure', async () => {
  confirmDeletion(() => Promise.reject(new Error('failed')));
  await screen.findByText(ERROR_MESSAGE);

  fireEvent.press(getButton('Cancel'));
  await advanceTime();
  fireEvent.press(getButton('Delete'));

  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});

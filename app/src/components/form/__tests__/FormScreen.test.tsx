import { getButton } from '@dev/testing/buttons';
import { pickInstant } from '@dev/testing/date-time-picker';
import { FAKE_PHOTO } from '@dev/testing/fake-device';
import { renderComponent } from '@dev/testing/render-component';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '@/services/api/errors';
import { rupiahSchema } from '@/utils/money';

import { ChoiceField } from '../ChoiceField';
import { DateTimeField } from '../DateTimeField';
import { FormScreen } from '../FormScreen';
import { LocalizedTextField } from '../LocalizedTextField';
import { PhotoField } from '../PhotoField';
import { RupiahField } from '../RupiahField';
import { SelectField } from '../SelectField';
import { StepperField } from '../StepperField';
import { SwitchField } from '../SwitchField';
import { TextField } from '../TextField';

const schema = z.object({
  note: z.string().max(10),
  name: z.object({ en: z.string(), id: z.string() }),
  priceIdr: rupiahSchema,
  tags: z.array(z.string()),
  section: z.string().nullable(),
  qty: z.number(),
  isHidden: z.boolean(),
  startAt: z.string().nullable(),
  photo: z.string().nullable(),
});

const OPTIONS = [
  { value: 'vegan', label: 'Vegan' },
  { value: 'spicy', label: 'Spicy' },
];

function ItemForm({ saveItem }: { saveItem: jest.Mock }) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      note: '',
      name: { en: '', id: '' },
      priceIdr: '0',
      tags: [],
      section: null,
      qty: 1,
      isHidden: false,
      startAt: null,
      photo: null,
    },
  });
  const { control } = form;
  async function submitItem(values: z.output<typeof schema>) {
    await saveItem(values);
    navigation.goBack();
  }
  return (
    <FormScreen form={form} title="Item" submitLabel="Save" onSubmit={submitItem}>
      <TextField control={control} name="note" label="Note" characterLimit={10} />
      <LocalizedTextField control={control} name="name" label="Name" />
      <RupiahField control={control} name="priceIdr" label="Price" />
      <ChoiceField control={control} name="tags" label="Tags" options={OPTIONS} isMultiple />
      <SelectField control={control} name="section" label="Section" options={OPTIONS} />
      <StepperField control={control} name="qty" label="Quantity" max={20} />
      <SwitchField control={control} name="isHidden" label="Hidden" />
      <DateTimeField control={control} name="startAt" label="Start" mode="datetime" />
      <PhotoField control={control} name="photo" label="Photo" />
    </FormScreen>
  );
}

function renderForm(saveItem = jest.fn()) {
  renderComponent(<ItemForm saveItem={saveItem} />);
  return saveItem;
}

async function submitForm(saveItem: jest.Mock) {
  fireEvent.press(getButton('Save'));
  await waitFor(() => expect(screen.queryByText('Item')).toBeNull());
  return saveItem.mock.calls[0][0];
}

function createValidationError(fieldErrors: Record<string, string>) {
  const fields = Object.entries(fieldErrors).map(([field, message]) => ({ field, message }));
  return new ApiError(422, {
    code: 'invalid_input',
    message: 'Check the form',
    fields,
    current: null,
  });
}

it('submits a typed "45.000" as 45000', async () => {
  const saveItem = renderForm();
  fireEvent.changeText(screen.getByLabelText('Price'), '45.000');
  expect(await submitForm(saveItem)).toMatchObject({ priceIdr: 45000 });
});

it('submits the value of each kind of field', async () => {
  const saveItem = renderForm();
  fireEvent.changeText(screen.getByLabelText('Name, Bahasa Indonesia'), 'Kopi');
  fireEvent.press(screen.getByRole('checkbox', { name: /Spicy/ }));
  fireEvent.press(getButton('Section: Choose'));
  fireEvent.press(screen.getByRole('radio', { name: /Vegan/ }));
  fireEvent.press(getButton('Increase Quantity'));
  fireEvent.press(screen.getByRole('switch', { name: 'Hidden' }));
  expect(await submitForm(saveItem)).toMatchObject({
    name: { en: '', id: 'Kopi' },
    tags: ['spicy'],
    section: 'vegan',
    qty: 2,
    isHidden: true,
  });
});

it('submits the picked photo', async () => {
  const saveItem = renderForm();
  fireEvent.press(getButton('Add a photo'));
  fireEvent.press(getButton(/Take a photo/));
  await screen.findByRole('button', { name: 'Change photo' });
  expect(await submitForm(saveItem)).toMatchObject({ photo: FAKE_PHOTO.uri });
});

it('shows a picked instant in WITA', () => {
  renderForm();
  fireEvent.press(getButton('Start: Choose'));
  pickInstant(new Date('2027-02-11T23:00Z'));
  expect(screen.getByText('Fri 12 Feb, 07:00 WITA')).toBeOnTheScreen();
});

it('submits once for two quick presses', async () => {
  const saveItem = renderForm();
  fireEvent.press(getButton('Save'));
  await submitForm(saveItem);
  expect(saveItem).toHaveBeenCalledTimes(1);
});

it('keeps text over the limit and names the limit', async () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Note'), 'eleven char');
  fireEvent.press(getButton('Save'));
  expect(await screen.findByText('Use at most 10 characters')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('eleven char')).toBeOnTheScreen();
});

it("shows the server's error for a nested field", async () => {
  renderForm(jest.fn().mockRejectedValue(createValidationError({ 'name.en': 'Name is taken' })));
  fireEvent.press(getButton('Save'));
  expect(await screen.findByText('Name is taken')).toBeOnTheScreen();
});

it("shows the server's error for a field that the form lacks", async () => {
  renderForm(jest.fn().mockRejectedValue(createValidationError({ stayId: 'Stay has ended' })));
  fireEvent.press(getButton('Save'));
  expect(await screen.findByText('Stay has ended')).toBeOnTheScreen();
});

it('asks before typed text is discarded', () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Note'), 'No ice');
  fireEvent.press(getButton('Back'));
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves once discarding is confirmed', () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Note'), 'No ice');
  fireEvent.press(getButton('Back'));
  fireEvent.press(getButton('Discard'));
  expect(screen.queryByText('Item')).toBeNull();
});

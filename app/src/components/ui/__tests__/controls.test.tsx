import { createFakeDevice } from '@dev/testing/fake-device';
import { renderComponent } from '@dev/testing/render-component';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CodeInput } from '../CodeInput';
import { Count } from '../Count';
import { OptionSheet } from '../OptionSheet';
import { PhotoPreview } from '../PhotoPreview';
import { QrScannerSheet } from '../QrScannerSheet';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';
import { showToast } from '../Toast';

const OPTIONS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('disables the increase button at the maximum', () => {
  renderComponent(<Stepper label="Guests" value={20} max={20} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Increase Guests' })).toBeDisabled();
});

it.each([
  [' k7m-4xq ', 'K7M4XQ'],
  ['K7M 4XQ 99', 'K7M4XQ'],
])('normalises the pasted code %j', (text, expectedCode) => {
  const onChangeText = jest.fn();
  renderComponent(<CodeInput label="Code" value="" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onChangeText).toHaveBeenCalledWith(expectedCode);
});

it('marks the selected segment', () => {
  renderComponent(<SegmentedControl options={OPTIONS} value="phone" onChange={jest.fn()} />);
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Phone');
});

it('toggles a switch from anywhere on its row', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow title="Notifications" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByText('Notifications'));
  expect(onChange).toHaveBeenCalledWith(true);
});

it('clears the search text', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField placeholder="Search" value="nasi" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

it('closes the option sheet after a selection', () => {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  renderComponent(
    <OptionSheet isOpen title="Method" options={OPTIONS} value="email" {...handlers} />,
  );
  fireEvent.press(screen.getByRole('radio', { name: /Phone/ }));
  expect(handlers.onSelect).toHaveBeenCalledWith('phone');
  expect(handlers.onClose).toHaveBeenCalled();
});

it('caps a count at 99', () => {
  renderComponent(<Count count={250} />);
  expect(screen.getByText('99+')).toBeOnTheScreen();
});

it('keeps an emoji whole in the initials', () => {
  renderComponent(<Avatar name=" 🌺 emma larsen" />);
  expect(screen.getByText('🌺E', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  renderComponent(null);
  act(() => showToast({ message: 'Sent', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalled();
});

it('keeps a toast that is shown while its sheet closes', () => {
  function SavingSheet() {
    const [isOpen, setIsOpen] = useState(true);
    const saveOption = () => showToast({ message: 'Saved' });
    return (
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Method"
        options={OPTIONS}
        value="email"
        onSelect={saveOption}
      />
    );
  }
  renderComponent(<SavingSheet />);
  fireEvent.press(screen.getByRole('radio', { name: /Phone/ }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('opens a photo in the viewer', () => {
  renderComponent(<PhotoPreview url="file:///cache/photo.jpg" />);
  fireEvent.press(screen.getByRole('button', { name: 'View photo' }));
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('offers Settings when the camera permission is refused', async () => {
  const device = createFakeDevice();
  jest.mocked(device.qrScanner.requestPermission).mockResolvedValue('blocked');
  renderComponent(<QrScannerSheet isOpen onClose={jest.fn()} onScan={jest.fn()} />, device);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(device.links.openAppSettings).toHaveBeenCalled();
});

it('starts the scanner when the user returns from Settings with the permission', async () => {
  const device = createFakeDevice();
  jest.mocked(device.qrScanner.requestPermission).mockResolvedValue('blocked');
  renderComponent(<QrScannerSheet isOpen onClose={jest.fn()} onScan={jest.fn()} />, device);
  await screen.findByRole('button', { name: 'Open Settings' });
  act(() => focusManager.setFocused(true));
  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

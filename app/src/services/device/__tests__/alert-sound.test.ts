import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAlertSound } from '../alert-sound';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

it('replays one player from its start', async () => {
  const alertSound = createAlertSound();

  await alertSound.playSound();
  await alertSound.playSound();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
});

it('plays while the phone is muted', async () => {
  await createAlertSound().playSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

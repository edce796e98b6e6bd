import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AlertSoundAdapter } from './types';

export function createAlertSound(): AlertSoundAdapter {
  // Created on first use, since a guest's app never plays the sound.
  let player: AudioPlayer | undefined;

  return {
    async playSound() {
      // A front-desk phone is often muted, and an unaccepted request must still be heard.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      player ??= createAudioPlayer(require('@assets/sounds/alert.wav'));
      await player.seekTo(0);
      player.play();
    },
  };
}

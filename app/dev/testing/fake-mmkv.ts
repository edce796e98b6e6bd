import type { Configuration } from 'react-native-mmkv';

interface FakeFile {
  configuration: Configuration;
  values: Map<string, string | boolean>;
}

/** MMKV's own Jest mock forgets an instance's values, so it cannot show a second launch. */
export const fakeDisk = {
  files: new Map<string, FakeFile>(),
  /** The writes that succeed before every later one throws, as if the app had been killed. */
  remainingWriteCount: Infinity,
};

function countWrite(): void {
  if (fakeDisk.remainingWriteCount-- <= 0) throw new Error('The process was killed.');
}

export function createMMKV(configuration: Configuration) {
  const file: FakeFile = fakeDisk.files.get(configuration.id) ?? {
    configuration,
    values: new Map(),
  };
  if (file.configuration.encryptionKey !== configuration.encryptionKey) {
    throw new Error(`File ${configuration.id} was written with another encryptionKey.`);
  }
  fakeDisk.files.set(configuration.id, file);
  const { values } = file;
  return {
    contains: (key: string) => values.has(key),
    getString: (key: string) => values.get(key),
    getAllKeys: () => [...values.keys()],
    remove: (key: string) => values.delete(key),
    set(key: string, value: string | boolean) {
      countWrite();
      values.set(key, value);
    },
    clearAll() {
      countWrite();
      values.clear();
    },
  };
}

export function existsMMKV(id: string): boolean {
  return fakeDisk.files.has(id);
}

/** @public The app calls it through `jest.mock`, which Knip cannot follow. */
export function deleteMMKV(id: string): boolean {
  return fakeDisk.files.delete(id);
}

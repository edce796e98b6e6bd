import { createKeyValueStorage } from '../key-value-storage';

it('returns a stored value', () => {
  const storage = createKeyValueStorage();

  storage.setItem('cart', '{"qty":2}');

  expect(storage.getItem('cart')).toBe('{"qty":2}');
  expect(storage.getAllKeys()).toEqual(['cart']);
});

it('returns null for a removed key', () => {
  const storage = createKeyValueStorage();
  storage.setItem('cart', '{}');

  storage.removeItem('cart');

  expect(storage.getItem('cart')).toBeNull();
});

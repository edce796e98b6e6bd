import { parseStayCode } from '../stays';

it.each([
  'K7M4XQ',
  ' k7m4xq\n',
  'tamiu://join/K7M4XQ',
  'https://tamiu.example.com/join/K7M4XQ/?source=card',
])('reads the stay code from %j', (text) => {
  expect(parseStayCode(text)).toBe('K7M4XQ');
});

it.each(['', 'K7M4X', 'https://example.com/dinner', 'https://example.com/join/K7M4XQ9'])(
  'finds no stay code in %j',
  (text) => {
    expect(parseStayCode(text)).toBeNull();
  },
);

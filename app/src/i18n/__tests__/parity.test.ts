import * as namespaces from '../namespaces';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

describe.each(Object.entries(namespaces))('namespace %s', (_name, { en, id }) => {
  it('has the same keys and interpolation variables in both languages', () => {
    expect(getVariablesByKey(id)).toEqual(getVariablesByKey(en));
  });

  it('has no empty text', () => {
    expect(flattenMessages({ en, id }).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

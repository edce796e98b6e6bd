interface Messages {
  [key: string]: string | Messages;
}

/**
 * Declares one feature's text. The compiler requires the same keys in `en` and `id`, so a plural
 * has its `_one` and `_other` form in both languages.
 */
export function defineNamespace<T extends Messages>(translations: {
  en: T;
  id: NoInfer<T>;
}): { en: T; id: T } {
  return translations;
}

import { useEffect, useEffectEvent } from 'react';

import { i18n } from '@/i18n';

/** Calls `onChange` after each language switch, for text that was translated when it was stored. */
export function useLanguageChange(onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const listener = () => handleChange();
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
  }, []);
}

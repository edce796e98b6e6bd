import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { SettingsButton } from '@/components/ui/SettingsButton';
import type { LocationFailure } from '@/hooks/places/useExploreOrigin';

interface LocationNoteProps {
  failure: LocationFailure | undefined;
  isLocating: boolean;
  /** What the places are sorted from instead. */
  homeName: string;
}

export function LocationNote({ failure, isLocating, homeName }: LocationNoteProps) {
  const { t } = useTranslation('explore');
  if (isLocating) return <Banner tone="accent" icon="my-location" message={t('locating')} />;
  if (!failure) return null;
  return (
    <Banner
      tone="accent"
      icon="location-off"
      message={t(`locationNotes.${failure}`, { name: homeName })}
      action={failure === 'blocked' && <SettingsButton />}
    />
  );
}

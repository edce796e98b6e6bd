import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { PlaceForm } from '@/forms/place/place.form';
import { useSavePlace, type PlaceDraft } from '@/hooks/places/usePlaces';
import type { ScreenProps } from '@/navigation/types';

export function EditPlaceScreen({ navigation, route }: ScreenProps<'EditPlace'>) {
  const { t } = useTranslation();
  const { place } = route.params;
  const savePlace = useSavePlace(place);

  async function submitDraft(draft: PlaceDraft) {
    await savePlace.mutateAsync(draft);
    showToast({ message: t('saved') });
    navigation.goBack();
  }

  return <PlaceForm place={place} onSubmit={submitDraft} />;
}

import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { PlaceForm } from '@/forms/place/place.form';
import { useSavePlace, type PlaceDraft } from '@/hooks/places/usePlaces';
import type { ScreenProps } from '@/navigation/types';

export function EditPlaceScreen({ route }: ScreenProps<'EditPlace'>) {
  const { place } = route.params;
  const savePlace = useSavePlace(place);
  const returnAfterSave = useReturnAfterSave();

  async function submitDraft(draft: PlaceDraft) {
    await savePlace.mutateAsync(draft);
    returnAfterSave();
  }

  return <PlaceForm place={place} onSubmit={submitDraft} />;
}

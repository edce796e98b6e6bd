import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { PartnerForm } from '@/forms/partner/partner.form';
import type { PartnerValues } from '@/forms/partner/partner.schema';
import { useSavePartner } from '@/hooks/partners/usePartners';
import type { ScreenProps } from '@/navigation/types';

export function PartnerEditorScreen({ route, navigation }: ScreenProps<'PartnerEditor'>) {
  const { partner } = route.params;
  const saving = useSavePartner(partner?.id);
  const returnAfterSave = useReturnAfterSave();

  async function savePartner(values: PartnerValues) {
    const saved = await saving.mutateAsync(values);
    if (partner) returnAfterSave();
    else navigation.replace('Partner', { propertyId: saved.id });
  }

  return <PartnerForm partner={partner} onSubmit={savePartner} />;
}

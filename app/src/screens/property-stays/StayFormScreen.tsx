import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/forms/FormSkeleton';
import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StayForm } from '@/forms/stay/stay.form';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useCreateStay, useStay, useUpdateStay } from '@/hooks/stays/usePropertyStays';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function NewStay() {
  const navigation = useAppNavigation();
  const { propertyId, propertyName } = useMembership();
  const creation = useCreateStay(propertyId);
  return (
    <StayForm
      propertyName={propertyName}
      onSubmit={async (values) => {
        const { id } = await creation.mutateAsync(values);
        navigation.replace('StayDetail', { stayId: id });
      }}
    />
  );
}

function ExistingStay({ stayId }: { stayId: string }) {
  const { t } = useTranslation('propertyStays');
  const { propertyName } = useMembership();
  const query = useStay(stayId);
  const update = useUpdateStay(stayId);
  const returnAfterSave = useReturnAfterSave();

  if (!query.data) {
    return (
      <QueryFallbackScreen
        header={<StackHeader title={t('detail.edit')} />}
        query={query}
        skeleton={<FormSkeleton />}
      />
    );
  }
  return (
    <StayForm
      stay={query.data}
      propertyName={propertyName}
      onSubmit={async (values) => {
        await update.mutateAsync(values);
        returnAfterSave();
      }}
    />
  );
}

export function StayFormScreen({ route }: ScreenProps<'StayForm'>) {
  const { stayId } = route.params;
  return stayId ? <ExistingStay stayId={stayId} /> : <NewStay />;
}

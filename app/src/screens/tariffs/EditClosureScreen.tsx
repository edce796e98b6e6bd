import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { ServiceClosureForm } from '@/forms/service-closure/service-closure.form';
import { useSaveServiceClosure } from '@/hooks/tariffs/useServiceClosures';
import type { ScreenProps } from '@/navigation/types';

export function EditClosureScreen({ navigation, route }: ScreenProps<'EditClosure'>) {
  const { t } = useTranslation();
  const { closure } = route.params;
  const mutation = useSaveServiceClosure(closure?.id);
  return (
    <ServiceClosureForm
      closure={closure}
      onSubmit={async (values) => {
        await mutation.mutateAsync(values);
        showToast({ message: t('saved') });
        navigation.goBack();
      }}
    />
  );
}

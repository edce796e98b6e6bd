import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { DescriptionField } from '@/components/form/DescriptionField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { SwitchField } from '@/components/form/SwitchField';
import type { ServiceClosure } from '@/hooks/tariffs/useServiceClosures';
import { formatDateRange } from '@/utils/dates';

import {
  getServiceClosureDefaults,
  serviceClosureSchema,
  type ServiceClosureValues,
} from './service-closure.schema';

interface ServiceClosureFormProps {
  closure?: ServiceClosure;
  onSubmit: (values: ServiceClosureValues) => Promise<void>;
}

export function ServiceClosureForm({ closure, onSubmit }: ServiceClosureFormProps) {
  const { t } = useTranslation(['tariffs', 'common']);
  const form = useForm({
    resolver: zodResolver(serviceClosureSchema),
    defaultValues: getServiceClosureDefaults(closure),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(closure ? 'closures.edit' : 'closures.new')}
      subtitle={closure && formatDateRange(closure.startAt, closure.endAt)}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <LocalizedTextField control={control} name="name" label={t('fields.name')} />
      <DateTimeField
        control={control}
        name="startAt"
        mode="datetime"
        label={t('closures.startAt')}
      />
      <DateTimeField control={control} name="endAt" mode="datetime" label={t('closures.endAt')} />
      <DescriptionField control={control} name="description" />
      <SwitchField
        control={control}
        name="active"
        icon="block"
        label={t('closures.active')}
        hint={t('closures.activeHint')}
      />
    </FormScreen>
  );
}

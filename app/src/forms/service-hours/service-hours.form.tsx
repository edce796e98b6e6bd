import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { Banner } from '@/components/ui/Banner';
import type { ServiceCategory, ServiceHours } from '@/services/queries/catalog';

import { serviceHoursSchema, type ServiceHoursValues } from './service-hours.schema';

const DEFAULT_HOURS = { opensAt: '07:00', closesAt: '22:00' };

interface ServiceHoursFormProps {
  category: ServiceCategory;
  hours: ServiceHours | undefined;
  onSubmit: (values: ServiceHoursValues) => Promise<unknown>;
}

export function ServiceHoursForm({ category, hours, onSubmit }: ServiceHoursFormProps) {
  const { t } = useTranslation(['catalogEditor', 'catalog', 'requests', 'common']);
  const form = useForm({
    resolver: zodResolver(serviceHoursSchema),
    defaultValues: { isLimited: hours !== undefined, ...(hours ?? DEFAULT_HOURS) },
  });
  const { control } = form;
  const [isLimited, opensAt, closesAt] = useWatch({
    control,
    name: ['isLimited', 'opensAt', 'closesAt'],
  });

  return (
    <FormScreen
      form={form}
      title={t('hours.title')}
      subtitle={t(`requests:categories.${category}`)}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <SwitchField
        control={control}
        name="isLimited"
        icon="schedule"
        label={t('hours.isLimited')}
        hint={isLimited ? t('hours.isLimitedHint') : t('catalog:alwaysOpen')}
      />
      {isLimited && (
        <FieldRow>
          <DateTimeField control={control} name="opensAt" mode="time" label={t('hours.opensAt')} />
          <DateTimeField
            control={control}
            name="closesAt"
            mode="time"
            label={t('hours.closesAt')}
          />
        </FieldRow>
      )}
      {isLimited && closesAt < opensAt && (
        <Banner tone="info" icon="nights-stay" message={t('hours.overnight', { time: closesAt })} />
      )}
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { CHANNEL_ICONS, MANUAL_CHANNELS } from '@/constants/queue';
import { CATEGORIES, CATEGORY_ICONS, MAX_NOTE_LENGTH } from '@/constants/service-requests';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useNow } from '@/hooks/useNow';
import { formatRupiah } from '@/utils/money';
import { calculateTotal } from '@/utils/service-requests';

import { ItemsField } from './ItemsField';
import {
  manualRequestSchema,
  type ManualRequestOutput,
  type ManualRequestValues,
} from './manual-request.schema';
import { RecipientField } from './RecipientField';

interface ManualRequestFormProps {
  /** Values that arrive later fill only the fields that the user has not changed. */
  initialValues: ManualRequestValues;
  onSubmit: (values: ManualRequestOutput) => Promise<void>;
}

export function ManualRequestForm({ initialValues, onSubmit }: ManualRequestFormProps) {
  const { t } = useTranslation(['manualRequest', 'queue', 'requests', 'requestWork']);
  const { propertyId, propertyName } = useMembership();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(manualRequestSchema),
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [category, items] = useWatch({ control, name: ['category', 'items'] });
  const totalIdr = calculateTotal(items);

  // A request holds the items of one category.
  useEffect(() => {
    let previousCategory = form.getValues('category');
    return form.subscribe({
      name: 'category',
      formState: { values: true },
      callback({ values }) {
        if (values.category === previousCategory) return;
        previousCategory = values.category;
        form.setValue('items', []);
      },
    });
  }, [form]);

  return (
    <FormScreen
      form={form}
      isModal
      title={t('title')}
      subtitle={propertyName}
      submitLabel={t('submit')}
      summary={totalIdr > 0 ? { title: formatRupiah(totalIdr) } : undefined}
      offlineMessage={t('offline')}
      onSubmit={onSubmit}
    >
      <RecipientField control={control} propertyId={propertyId} />
      <ChoiceField
        control={control}
        name="channel"
        label={t('channel')}
        options={MANUAL_CHANNELS.map((value) => ({
          value,
          label: t(`queue:channels.${value}`),
          icon: CHANNEL_ICONS[value],
        }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`requests:categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <ItemsField key={category} control={control} propertyId={propertyId} category={category} />
      <TextField
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <DateTimeField
        control={control}
        name="preferredAt"
        mode="datetime"
        label={t('preferredTime')}
        placeholder={t('requestWork:asSoonAsPossible')}
        minimumDate={new Date(now)}
        isOptional
      />
    </FormScreen>
  );
}

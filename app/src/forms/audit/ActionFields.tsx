import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Criterion } from '@/hooks/compliance/useCompliance';
import { localizeText } from '@/i18n';
import { getServerTime } from '@/services/clock';
import { addPlainDays, toPlainDate } from '@/utils/dates';

import {
  MAX_ACTION_COUNT,
  MAX_ACTION_LENGTH,
  type AuditOutput,
  type AuditValues,
} from './audit.schema';

const DEFAULT_DAYS_UNTIL_DUE = 14;

interface ActionFieldsProps {
  control: Control<AuditValues, unknown, AuditOutput>;
  criteria: Criterion[];
}

export function ActionFields({ control, criteria }: ActionFieldsProps) {
  const { t } = useTranslation('compliance');
  const { fields, append, remove } = useFieldArray({ control, name: 'actions' });
  const options = criteria.map(({ key, name }) => ({ value: key, label: localizeText(name) }));

  function addAction() {
    const dueDate = addPlainDays(toPlainDate(getServerTime()), DEFAULT_DAYS_UNTIL_DUE);
    append({ criterion: '', text: '', dueDate });
  }

  return (
    <>
      <SectionHeader title={t('actions.title')} />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <SectionHeader
            size="small"
            title={t('audit.action', { number: index + 1 })}
            trailing={
              <IconButton
                icon="delete"
                variant="tonal"
                label={t('audit.removeAction', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <TextField
            control={control}
            name={`actions.${index}.text`}
            label={t('audit.actionText')}
            characterLimit={MAX_ACTION_LENGTH}
          />
          <SelectField
            control={control}
            name={`actions.${index}.criterion`}
            label={t('audit.criterion')}
            options={options}
          />
          <DateTimeField
            control={control}
            name={`actions.${index}.dueDate`}
            mode="date"
            label={t('audit.dueDate')}
          />
        </Card>
      ))}
      {fields.length < MAX_ACTION_COUNT && (
        <Button label={t('audit.addAction')} icon="add" variant="outline" onPress={addAction} />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PublishingFields } from '@/components/content/PublishingFields';
import { ChoiceField } from '@/components/form/ChoiceField';
import { CoordinatesField } from '@/components/form/CoordinatesField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { DescriptionField } from '@/components/form/DescriptionField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { SwitchField } from '@/components/form/SwitchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { EventDraft } from '@/hooks/events/useEvents';
import { getServerTime } from '@/services/clock';
import type { CalendarEvent } from '@/services/queries/events';
import { toPlainDate } from '@/utils/dates';

import { eventSchema, getEventDefaults, RECURRENCES } from './event.schema';

interface EventFormProps {
  event?: CalendarEvent;
  onSubmit: (draft: EventDraft) => Promise<void>;
}

export function EventForm({ event, onSubmit }: EventFormProps) {
  const { t } = useTranslation(['content', 'events', 'common']);
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: getEventDefaults(event, toPlainDate(getServerTime())),
  });
  const { control } = form;
  const isAllDay = useWatch({ control, name: 'isAllDay' });

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t(event ? 'editEvent' : 'newEvent')}
        submitLabel={t('common:actions.save')}
        onSubmit={onSubmit}
      >
        <LocalizedTextField control={control} name="title" label={t('fields.title')} />
        <SwitchField control={control} name="isAllDay" icon="today" label={t('fields.isAllDay')} />
        {(['start', 'end'] as const).map((edge) => (
          <FieldRow key={edge}>
            <DateTimeField
              control={control}
              name={`${edge}At`}
              mode="date"
              label={t(`fields.${edge}Date`)}
            />
            {!isAllDay && (
              <DateTimeField
                control={control}
                name={`${edge}Time`}
                mode="time"
                label={t(`fields.${edge}Time`)}
              />
            )}
          </FieldRow>
        ))}
        <ChoiceField
          control={control}
          name="recurrence"
          label={t('fields.recurrence')}
          hint={t('fields.recurrenceHint')}
          options={RECURRENCES.map((value) => ({ value, label: t(`recurrences.${value}`) }))}
        />
        <LocalizedTextField
          control={control}
          name="locationName"
          label={t('fields.locationName')}
        />
        <CoordinatesField
          control={control}
          name="location"
          label={t('fields.location')}
          hint={t('fields.eventLocationHint')}
          isOptional
        />
        <DescriptionField control={control} name="description" />
        <SectionHeader title={t('events:howToVisit')} />
        {(['dress', 'behaviour', 'photography'] as const).map((name) => (
          <LocalizedTextField
            key={name}
            control={control}
            name={name}
            label={t(`events:${name}`)}
            multiline
            isOptional
          />
        ))}
        <PublishingFields />
      </FormScreen>
    </FormProvider>
  );
}

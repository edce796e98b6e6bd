import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MeasuredService } from '@/components/compliance/MeasuredService';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { IconLabel } from '@/components/ui/IconLabel';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  useRecordAudit,
  useServiceMetrics,
  type Criterion,
} from '@/hooks/compliance/useCompliance';
import { useNow } from '@/hooks/useNow';
import { hasErrorCode } from '@/services/api/errors';
import { getServerTime } from '@/services/clock';
import { getAuditDraft, setAuditDraft } from '@/stores/audit-draft.store';
import { toPlainDate } from '@/utils/dates';

import { ActionFields } from './ActionFields';
import { auditSchema, type AuditOutput, type AuditValues } from './audit.schema';
import { ScoreFields } from './ScoreFields';

interface AuditFormProps {
  propertyId: string;
  propertyName: string;
  criteria: Criterion[];
  onRecorded: () => void;
}

function getInitialValues(propertyId: string, criteria: Criterion[]): AuditValues {
  const draft = getAuditDraft(propertyId);
  return {
    clientId: randomUUID(),
    date: toPlainDate(getServerTime()),
    actions: [],
    ...draft,
    scores: Object.fromEntries(criteria.map(({ key }) => [key, draft?.scores[key] ?? ''])),
  };
}

export function AuditForm({ propertyId, propertyName, criteria, onRecorded }: AuditFormProps) {
  const { t } = useTranslation('compliance');
  const now = useNow();
  const metrics = useServiceMetrics(propertyId).data;
  const recordAudit = useRecordAudit(propertyId);
  const [defaultValues] = useState(() => getInitialValues(propertyId, criteria));
  const form = useForm({ resolver: zodResolver(auditSchema), defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The reset that follows a submit has no `name`, and must not restore the draft.
        callback: ({ name, values }) => name && setAuditDraft(propertyId, structuredClone(values)),
      }),
    [form, propertyId],
  );

  async function submitAudit(audit: AuditOutput) {
    try {
      await recordAudit.mutateAsync(audit);
    } catch (error) {
      // An earlier version of this draft was stored, so the edited one can only be a new audit.
      if (hasErrorCode(error, 'client_id_reused')) form.setValue('clientId', randomUUID());
      throw error;
    }
    setAuditDraft(propertyId, undefined);
    onRecorded();
  }

  return (
    <FormScreen
      form={form}
      title={t('audit.title')}
      subtitle={propertyName}
      submitLabel={t('audit.submit')}
      isDraftSaved
      onSubmit={submitAudit}
    >
      {metrics && (
        <>
          <SectionHeader size="small" title={t('reports.measured')} caption={t('audit.lastDays')} />
          <MeasuredService metrics={metrics} />
        </>
      )}
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('audit.date')}
        maximumDate={new Date(now)}
      />
      <ScoreFields control={form.control} criteria={criteria} />
      <ActionFields control={form.control} criteria={criteria} />
      <IconLabel icon="save" label={t('audit.draftKept')} />
    </FormScreen>
  );
}

import { XStack, YStack } from '@tamagui/stacks';
import { get, useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/FieldError';
import { Banner } from '@/components/ui/Banner';
import { Input } from '@/components/ui/Input';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Criterion } from '@/hooks/compliance/useCompliance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { localizeText } from '@/i18n';

import type { AuditOutput, AuditValues } from './audit.schema';

const INPUT_WIDTH = 88;

type AuditControl = Control<AuditValues, unknown, AuditOutput>;

function ScoreField({ control, criterion }: { control: AuditControl; criterion: Criterion }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `scores.${criterion.key}` });
  const label = localizeText(criterion.name);
  useAnnouncement(fieldState.error && `${label}: ${fieldState.error.message}`);
  return (
    <YStack paddingVertical="$md" gap="$sm">
      <XStack gap="$md" alignItems="center">
        <YStack flex={1} gap="$xxs">
          <Text variant="rowTitle">{label}</Text>
          <Text variant="caption" color="$textSecondary">
            {localizeText(criterion.standard)}
          </Text>
        </YStack>
        <YStack width={INPUT_WIDTH}>
          <Input
            ref={ref}
            aria-label={label}
            inputMode="numeric"
            placeholder="0–100"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            hasError={fieldState.invalid}
          />
        </YStack>
      </XStack>
      {fieldState.error?.message && <FieldError label={label} message={fieldState.error.message} />}
    </YStack>
  );
}

export function ScoreFields({
  control,
  criteria,
}: {
  control: AuditControl;
  criteria: Criterion[];
}) {
  const { t } = useTranslation('compliance');
  const { errors } = useFormState({ control });
  const groupMessage: string | undefined =
    get(errors, 'scores.root.message') ?? get(errors, 'scores.message');
  return (
    <>
      <SectionHeader title={t('audit.scores')} caption={t('audit.scoresHint')} />
      {groupMessage && <Banner tone="danger" icon="error" message={groupMessage} />}
      <ListGroup>
        {criteria.map((criterion) => (
          <ScoreField key={criterion.key} control={control} criterion={criterion} />
        ))}
      </ListGroup>
    </>
  );
}

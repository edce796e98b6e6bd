import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { SelectField } from '@/components/form/SelectField';
import { StepperField } from '@/components/form/StepperField';
import { SwitchField } from '@/components/form/SwitchField';
import { GuideText } from '@/components/training/GuideText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCriteria } from '@/hooks/compliance/useCompliance';
import { useSaveModule, type TrainingModule } from '@/hooks/training/useTraining';
import { useVideoUpload } from '@/hooks/training/useVideoUpload';
import { localizeText } from '@/i18n';

import { EMPTY_LOCALIZED_TEXT } from '../localized-text.schema';
import {
  MAX_DURATION_MINUTES,
  MODULE_KINDS,
  trainingModuleSchema,
  type TrainingModuleValues,
} from './training-module.schema';
import { VideoField } from './VideoField';

const NEW_MODULE: TrainingModuleValues = {
  title: EMPTY_LOCALIZED_TEXT,
  kind: 'guide',
  criterion: '',
  body: EMPTY_LOCALIZED_TEXT,
  videoId: null,
  durationMinutes: 3,
  published: false,
};

interface TrainingModuleFormProps {
  module?: TrainingModule;
  onSaved: () => void;
}

export function TrainingModuleForm({ module, onSaved }: TrainingModuleFormProps) {
  const { t } = useTranslation(['training', 'common']);
  const { data: criteria = [] } = useCriteria();
  const saveModule = useSaveModule(module?.id);
  const videoUpload = useVideoUpload();
  const [previewMarkdown, setPreviewMarkdown] = useState<string | null>(null);
  const form = useForm<TrainingModuleValues>({
    resolver: zodResolver(trainingModuleSchema),
    defaultValues: module ?? NEW_MODULE,
  });
  const { control } = form;
  const isVideo = useWatch({ control, name: 'kind' }) === 'video';

  async function submitModule(values: TrainingModuleValues) {
    await saveModule.mutateAsync(values);
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={t(module ? 'editor.editTitle' : 'editor.createTitle')}
      trailing={
        <Button
          label={t('editor.preview')}
          icon="visibility"
          variant="surface"
          size="small"
          onPress={() => setPreviewMarkdown(localizeText(form.getValues('body')))}
        />
      }
      submitLabel={t('common:actions.save')}
      isSubmitDisabled={videoUpload.upload.isPending}
      onSubmit={submitModule}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('editor.kind')}
        options={MODULE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <LocalizedTextField control={control} name="title" label={t('editor.moduleTitle')} />
      <SelectField
        control={control}
        name="criterion"
        label={t('editor.criterion')}
        options={criteria.map(({ key, name }) => ({ value: key, label: localizeText(name) }))}
      />
      {isVideo && <VideoField form={form} {...videoUpload} />}
      <LocalizedTextField
        control={control}
        name="body"
        label={t(isVideo ? 'editor.videoBody' : 'editor.guideBody')}
        hint={t('editor.markdownHint')}
        isOptional={isVideo}
        multiline
      />
      <StepperField
        control={control}
        name="durationMinutes"
        label={t('editor.duration')}
        min={1}
        max={MAX_DURATION_MINUTES}
      />
      <SwitchField
        control={control}
        name="published"
        label={t('editor.published')}
        hint={t('editor.publishedHint')}
      />
      <Sheet
        isOpen={previewMarkdown !== null}
        onClose={() => setPreviewMarkdown(null)}
        title={t('editor.preview')}
      >
        <GuideText markdown={previewMarkdown ?? ''} />
      </Sheet>
    </FormScreen>
  );
}

import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { useVideoUpload } from '@/hooks/training/useVideoUpload';
import { useDevice } from '@/hooks/useDevice';
import { getErrorMessage } from '@/services/api/errors';

import { MAX_VIDEO_MEGABYTES, type TrainingModuleValues } from './training-module.schema';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface VideoFieldProps extends ReturnType<typeof useVideoUpload> {
  form: UseFormReturn<TrainingModuleValues>;
}

export function VideoField({ form, upload, fraction }: VideoFieldProps) {
  const { t } = useTranslation('training');
  const { videos } = useDevice();
  const { field, fieldState } = useController({ control: form.control, name: 'videoId' });
  const limit = MAX_VIDEO_MEGABYTES;

  async function chooseAndUploadVideo() {
    const video = await videos.pickVideo();
    if (!video) return;
    const size = Math.ceil(video.sizeBytes / BYTES_PER_MEGABYTE);
    if (size > limit) {
      form.setError('videoId', { message: t('editor.videoTooLarge', { size, limit }) });
      return;
    }
    form.clearErrors('videoId');
    field.onChange((await upload.mutateAsync(video.uri)).id);
  }

  function showError(error: unknown) {
    form.setError('videoId', { message: getErrorMessage(error) });
  }

  return (
    <Field
      label={t('kinds.video')}
      hint={t('editor.videoHint', { limit })}
      errorMessage={fieldState.error?.message}
      labelAccessory={
        field.value && (
          <IconLabel icon="check-circle" color="$success" label={t('editor.videoUploaded')} />
        )
      }
    >
      {upload.isPending ? (
        <>
          <IconLabel
            icon="cloud-upload"
            variant="label"
            label={t('editor.uploading', { percent: Math.round(fraction * 100) })}
          />
          <ProgressBar fraction={fraction} />
        </>
      ) : (
        <Button
          label={t(field.value ? 'editor.replaceVideo' : 'editor.chooseVideo')}
          icon="video-library"
          variant="outline"
          onPress={() => chooseAndUploadVideo().catch(showError)}
        />
      )}
    </Field>
  );
}

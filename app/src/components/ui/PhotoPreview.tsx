import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from './PhotoViewer';
import { PressableScale } from './PressableScale';
import { Thumbnail } from './Thumbnail';

interface PhotoPreviewProps {
  url: string;
  thumbnailUrl?: string | null;
}

/** A thumbnail that opens the full-screen viewer. */
export function PhotoPreview({ url, thumbnailUrl }: PhotoPreviewProps) {
  const { t } = useTranslation('ui');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <XStack>
      <PressableScale aria-label={t('photo.view')} onPress={() => setIsViewerOpen(true)}>
        <Thumbnail url={thumbnailUrl ?? url} size="xl" aspectRatio={4 / 3} />
      </PressableScale>
      <PhotoViewer url={isViewerOpen ? url : null} onClose={() => setIsViewerOpen(false)} />
    </XStack>
  );
}

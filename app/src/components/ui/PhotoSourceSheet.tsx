import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import type { LocalPhoto, PhotoSource } from '@/services/device/types';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { showToast } from './Toast';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** If it rejects, the sheet stays open and reports the failure. */
  onPick: (photo: LocalPhoto) => void | Promise<void>;
}

export function PhotoSourceSheet({ isOpen, onClose, onPick }: PhotoSourceSheetProps) {
  const { t } = useTranslation('ui');
  const { photos, links } = useDevice();

  // The sheet stays open meanwhile: iOS cannot present the picker over a modal that is closing.
  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') {
        await onPick(result.photo);
        onClose();
      } else if (result.status === 'denied') {
        const action = {
          label: t('photo.openSettings'),
          onPress: () => void links.openAppSettings(),
        };
        showToast({ type: 'error', message: t('photo.denied'), action });
      }
    } catch {
      showToast({ type: 'error', message: t('photo.failed') });
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('photo.add')}>
      <ListGroup>
        <ListRow
          icon="photo-camera"
          title={t('photo.camera')}
          onPress={() => void pickPhoto('camera')}
        />
        <ListRow
          icon="photo-library"
          title={t('photo.library')}
          onPress={() => void pickPhoto('library')}
        />
      </ListGroup>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { Coordinates } from '@/services/device/types';

import { MapPinPicker, type MapPinPickerProps } from './MapPinPicker';

interface MapPinSheetProps extends MapPinPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Closes itself after `onPick`. */
export function MapPinSheet({ initialLocation, onPick, ...sheetProps }: MapPinSheetProps) {
  const { t } = useTranslation('map');

  function pickLocation(location: Coordinates) {
    onPick(location);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} subtitle={t('pickerHint')}>
      <MapPinPicker initialLocation={initialLocation} onPick={pickLocation} />
    </Sheet>
  );
}

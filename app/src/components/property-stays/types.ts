import type { Stay } from '@/hooks/stays/usePropertyStays';

export interface StaySheetProps {
  stay: Stay;
  isOpen: boolean;
  onClose: () => void;
}

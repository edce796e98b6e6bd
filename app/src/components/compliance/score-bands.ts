import type { IconName } from '@/components/ui/Icon';
import type { ScoreBand } from '@/hooks/compliance/useCompliance';
import type { ColorToken, Tone } from '@/theme';

export const MAX_SCORE = 100;

interface BandStyle {
  tone: Tone;
  icon: IconName;
  textColor: ColorToken;
  fillColor: ColorToken;
  trackColor: ColorToken;
}

export const BAND_STYLES: Record<ScoreBand, BandStyle> = {
  red: {
    tone: 'danger',
    icon: 'warning',
    textColor: '$danger',
    fillColor: '$danger',
    trackColor: '$dangerTonal',
  },
  amber: {
    tone: 'warning',
    icon: 'error',
    textColor: '$warning',
    fillColor: '$warningGraphic',
    trackColor: '$warningTonal',
  },
  green: {
    tone: 'success',
    icon: 'verified',
    textColor: '$success',
    fillColor: '$success',
    trackColor: '$successTonal',
  },
};

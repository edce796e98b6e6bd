import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDevice } from '@/hooks/useDevice';

export function ShareButton({ lines }: { lines: string[] }) {
  const { t } = useTranslation('explore');
  const { links } = useDevice();
  const shareLines = () => void links.shareText(lines.filter(Boolean).join('\n'));
  return <IconButton icon="share" label={t('share')} onPress={shareLines} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { localizeText } from '@/i18n';
import { compareVolume } from '@/utils/analytics';

import { ChangeLabel } from './ChangeLabel';

const COLLAPSED_ITEM_COUNT = 3;

export function TopItems({ topItems }: Pick<Analytics, 'topItems'>) {
  const { t } = useTranslation(['analytics', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (topItems.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('topItems.title')}
        trailing={
          topItems.length > COLLAPSED_ITEM_COUNT && (
            <Button
              label={isExpanded ? t('topItems.showFewer') : t('common:all')}
              trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <ListGroup>
        {topItems
          .slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT)
          .map(({ line, ...counts }) => (
            <ListRow
              key={line.itemId}
              title={localizeText(line.name)}
              subtitle={t('topItems.orders', { count: counts.count })}
              leading={
                <Thumbnail
                  url={line.photo?.thumbnailUrl}
                  artwork={line.artwork}
                  icon={line.icon ?? 'room-service'}
                />
              }
              trailing={<ChangeLabel change={compareVolume(counts)} />}
            />
          ))}
      </ListGroup>
    </>
  );
}

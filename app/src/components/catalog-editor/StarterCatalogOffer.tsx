import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAddStarterCatalog } from '@/hooks/catalog/useCatalogEditor';

interface StarterCatalogOfferProps {
  propertyId: string;
  onAddItem: () => void;
}

export function StarterCatalogOffer({ propertyId, onAddItem }: StarterCatalogOfferProps) {
  const { t } = useTranslation('catalogEditor');
  const starter = useAddStarterCatalog(propertyId);
  return (
    <ScrollBody>
      <EmptyState
        artwork="scene-warung"
        icon="restaurant-menu"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('addStarter'), isLoading: starter.isPending, onPress: starter.mutate }}
      >
        <ErrorBanner error={starter.error} />
        <Button label={t('addOwnItem')} variant="text" onPress={onAddItem} />
      </EmptyState>
    </ScrollBody>
  );
}

import { useTranslation } from 'react-i18next';

import { PartnerSkeleton } from '@/components/partners/PartnerSkeleton';
import { PartnerComplianceLinks } from '@/components/compliance/PartnerComplianceLinks';
import { PartnerActivation } from '@/components/partners/PartnerActivation';
import { PartnerFacts } from '@/components/partners/PartnerFacts';
import { PartnerManagers } from '@/components/partners/PartnerManagers';
import { BackButton } from '@/components/ui/BackButton';
import { Banner } from '@/components/ui/Banner';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { usePartner, refetchPartners } from '@/hooks/partners/usePartners';
import type { ScreenProps } from '@/navigation/types';
import { getPropertyArtwork } from '@/utils/stays';

export function PartnerScreen({ route, navigation }: ScreenProps<'Partner'>) {
  const { t } = useTranslation('partners');
  const partnerQuery = usePartner(route.params.propertyId);
  const partner = partnerQuery.data;

  if (!partner) {
    return (
      <QueryFallbackScreen
        header={<StackHeader title={t('detail.title')} />}
        query={partnerQuery}
        skeleton={<PartnerSkeleton />}
      />
    );
  }

  return (
    <HeroScreen
      height="home"
      artwork={getPropertyArtwork(partner.type)}
      leading={<BackButton />}
      trailing={
        <IconButton
          icon="edit"
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('PartnerEditor', { partner })}
        />
      }
      caption={
        <>
          <Text role="heading" variant="display" color="$onArtwork">
            {partner.name}
          </Text>
          <Text variant="label" color="$onArtwork">
            {`${t(`types.${partner.type}`)} · ${partner.area}`}
          </Text>
        </>
      }
      onRefresh={refetchPartners}
    >
      {!partner.active && (
        <Banner icon="block" title={t('deactivated')} message={t('detail.deactivatedMessage')} />
      )}
      <PartnerFacts partner={partner} />
      <PartnerComplianceLinks propertyId={partner.id} propertyName={partner.name} />
      {partner.active && <PartnerManagers propertyId={partner.id} />}
      <PartnerActivation partner={partner} />
    </HeroScreen>
  );
}

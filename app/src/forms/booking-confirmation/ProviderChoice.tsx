import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useProviderRatings } from '@/hooks/bookings/useBookings';
import { useProviders, type Provider } from '@/hooks/providers/useProviders';
import { formatNumber } from '@/utils/money';

import type { BookingConfirmationValues } from './booking-confirmation.schema';

interface ProviderChoiceProps {
  form: UseFormReturn<BookingConfirmationValues>;
  kind: Provider['kind'];
}

/** Sorts verified providers first. */
function compareVerification(first: Provider, second: Provider): number {
  return Number(first.verifiedAt === null) - Number(second.verifiedAt === null);
}

export function ProviderChoice({ form, kind }: ProviderChoiceProps) {
  const { t } = useTranslation(['bookingQueue', 'providers']);
  const query = useProviders();
  const ratings = useProviderRatings().data;
  const { field, fieldState } = useController({ control: form.control, name: 'providerId' });

  function isEligible(provider: Provider): boolean {
    const isCertified = provider.certified && provider.verifiedAt !== null;
    return provider.kind === kind && (kind !== 'guide' || isCertified);
  }

  function describeProvider({ id, certified, verifiedAt }: Provider): string {
    const rating = ratings?.find(({ providerId }) => providerId === id);
    const stars = rating && formatNumber(Number(rating.averageStars.toFixed(1)));
    return [
      verifiedAt
        ? t(certified ? 'providers:certified' : 'providers:vetted')
        : t('providers:unverified'),
      rating && t('providerRating', { stars, ratingCount: rating.ratingCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  /** Fills in the provider's own contact, unless the agent has typed another. */
  function selectProvider(provider: Provider) {
    field.onChange(provider.id);
    if (!form.getFieldState('contactName').isTouched) form.setValue('contactName', provider.name);
    if (!form.getFieldState('contactPhone').isTouched) {
      form.setValue('contactPhone', provider.phone);
    }
  }

  return (
    <Field label={t('fields.provider')} errorMessage={fieldState.error?.message}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />} isInline>
        {(providers) =>
          providers.some(isEligible) ? (
            <ListGroup>
              {providers
                .filter(isEligible)
                .sort(compareVerification)
                .map((provider) => (
                  <OptionRow
                    key={provider.id}
                    label={provider.name}
                    description={describeProvider(provider)}
                    isSelected={provider.id === field.value}
                    onPress={() => selectProvider(provider)}
                  />
                ))}
            </ListGroup>
          ) : (
            <Banner message={t('noProviders')} />
          )
        }
      </QueryState>
    </Field>
  );
}

import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/forms/FormSkeleton';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { showToast } from '@/components/ui/Toast';
import { AuditForm } from '@/forms/audit/audit.form';
import { useCriteria } from '@/hooks/compliance/useCompliance';
import type { ScreenProps } from '@/navigation/types';

export function AuditScreen({ route, navigation }: ScreenProps<'Audit'>) {
  const { t } = useTranslation('compliance');
  const criteriaQuery = useCriteria();

  function showResult() {
    showToast({ message: t('audit.submitted') });
    navigation.popTo('Compliance', route.params);
  }

  if (criteriaQuery.data) {
    return <AuditForm {...route.params} criteria={criteriaQuery.data} onRecorded={showResult} />;
  }
  return (
    <QueryFallbackScreen
      header={<StackHeader title={t('audit.title')} subtitle={route.params.propertyName} />}
      query={criteriaQuery}
      skeleton={<FormSkeleton />}
    />
  );
}

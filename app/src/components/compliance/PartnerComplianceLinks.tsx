import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCompliance } from '@/hooks/compliance/useCompliance';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDate } from '@/utils/dates';

import { ScoreLabel } from './ScoreLabel';

/** The agent's way in, on a partner's screen. */
export function PartnerComplianceLinks(property: { propertyId: string; propertyName: string }) {
  const { t } = useTranslation('compliance');
  const { navigate } = useAppNavigation();
  const compliance = useCompliance(property.propertyId).data;
  const audit = compliance?.audits[0];
  const status = audit ? t('auditedOn', { date: formatDate(audit.date) }) : t('notAudited');
  return (
    <ListGroup>
      <ListRow
        icon="verified"
        title={t('title')}
        subtitle={compliance && status}
        trailing={audit && <ScoreLabel score={audit.overall} band={audit.band} isStacked />}
        onPress={() => navigate('Compliance', property)}
      />
      <ListRow
        icon="fact-check"
        title={t('audit.title')}
        subtitle={t('audit.hint')}
        onPress={() => navigate('Audit', property)}
      />
    </ListGroup>
  );
}

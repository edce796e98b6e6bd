import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import type { ImprovementAction } from '@/hooks/compliance/useCompliance';

import { ActionRow } from './ActionRow';

interface ActionListProps {
  propertyId: string;
  actions: ImprovementAction[];
}

export function ActionList({ propertyId, actions }: ActionListProps) {
  const { t } = useTranslation('compliance');
  const isReadOnly = useWorkspace().role !== 'manager';
  if (actions.length === 0) return null;

  const doneCount = actions.filter((action) => action.doneAt !== null).length;
  return (
    <>
      <SectionHeader
        title={t('actions.title')}
        caption={t('actions.progress', { doneCount, totalCount: actions.length })}
      />
      <ListGroup>
        {actions.map((action) => (
          <ActionRow
            key={action.id}
            propertyId={propertyId}
            action={action}
            isReadOnly={isReadOnly}
          />
        ))}
      </ListGroup>
    </>
  );
}

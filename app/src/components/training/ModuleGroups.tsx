import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCriteria } from '@/hooks/compliance/useCompliance';
import type { TrainingModule } from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';

import { ModuleRow } from './ModuleRow';

interface ModuleGroupsProps {
  modules: TrainingModule[];
  onSelect: (module: TrainingModule) => void;
}

/** The modules under the name of their criterion. */
export function ModuleGroups({ modules, onSelect }: ModuleGroupsProps) {
  useTranslation();
  const criteria = useCriteria().data;
  const criterionKeys = [...new Set(modules.map((module) => module.criterion))];

  return criterionKeys.map((key) => {
    const name = criteria?.find((criterion) => criterion.key === key)?.name;
    return (
      <Fragment key={key}>
        {name && <SectionHeader size="small" title={localizeText(name)} />}
        <ListGroup>
          {modules
            .filter((module) => module.criterion === key)
            .map((module) => (
              <ModuleRow key={module.id} module={module} onPress={() => onSelect(module)} />
            ))}
        </ListGroup>
      </Fragment>
    );
  });
}

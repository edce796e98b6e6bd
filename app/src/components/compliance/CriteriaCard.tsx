import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { QueryState } from '@/components/ui/QueryState';
import { useCriteria, type Audit, type Criterion } from '@/hooks/compliance/useCompliance';
import { localizeText } from '@/i18n';

import { CriterionSheet } from './CriterionSheet';
import { ScoreBar } from './ScoreBar';

/** The scores of `audit`, or without one the standard itself. A row opens its guidance. */
export function CriteriaCard({ audit }: { audit?: Audit }) {
  useTranslation();
  const criteriaQuery = useCriteria();
  const [sheet, setSheet] = useState<{ criterion: Criterion; isOpen: boolean }>();
  const openSheet = (criterion: Criterion) => setSheet({ criterion, isOpen: true });

  function renderScore(criterion: Criterion) {
    const [score, band] = [audit?.scores[criterion.key], audit?.bands[criterion.key]];
    if (score === undefined || band === undefined) return null;
    return (
      <PressableScale key={criterion.key} scale="card" onPress={() => openSheet(criterion)}>
        <ScoreBar label={localizeText(criterion.name)} score={score} band={band} />
      </PressableScale>
    );
  }

  function renderStandard(criterion: Criterion) {
    return (
      <ListRow
        key={criterion.key}
        title={localizeText(criterion.name)}
        subtitle={localizeText(criterion.standard)}
        onPress={() => openSheet(criterion)}
      />
    );
  }

  return (
    <>
      <QueryState query={criteriaQuery} isInline>
        {(criteria) =>
          audit ? (
            <Card gap="$none" paddingVertical="$md">
              {criteria.map(renderScore)}
            </Card>
          ) : (
            <ListGroup>{criteria.map(renderStandard)}</ListGroup>
          )
        }
      </QueryState>
      {sheet && <CriterionSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}

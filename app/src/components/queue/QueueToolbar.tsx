import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { StatTile } from '@/components/ui/StatTile';
import { CHANNEL_ICONS, CHANNELS } from '@/constants/queue';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/service-requests';
import { useUserId } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  DEFAULT_FILTERS,
  hasActiveFilter,
  OPEN_SECTIONS,
  type QueueFilters,
  type QueueGroups,
  type QueueSection,
} from '@/utils/queue';

import { FilterChip } from './FilterChip';

const UNKNOWN_COUNT = '–';

interface QueueToolbarProps {
  /** Undefined until the queue has loaded. */
  groups: QueueGroups | undefined;
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
}

export function QueueToolbar({ groups, filters, onChange }: QueueToolbarProps) {
  const { t } = useTranslation(['queue', 'requests', 'common']);
  const navigation = useAppNavigation();
  const userId = useUserId();

  function toggleSection(pressedSection: QueueSection) {
    const section = filters.section === pressedSection ? null : pressedSection;
    onChange({ ...filters, section, sort: section === 'finished' ? 'newest' : 'oldest' });
  }

  return (
    <>
      <XStack gap="$sm">
        {OPEN_SECTIONS.map((section) => (
          <StatTile
            key={section}
            label={t(`sections.${section}`)}
            value={groups?.[section].length ?? UNKNOWN_COUNT}
            isAlert={section === 'overdue' && Boolean(groups?.overdue.length)}
            isSelected={filters.section === section}
            onPress={() => toggleSection(section)}
          />
        ))}
      </XStack>
      <ChipRow>
        <Chip
          label={t('common:all')}
          isSelected={!hasActiveFilter(filters)}
          onPress={() => onChange(DEFAULT_FILTERS)}
        />
        <Chip
          label={t('filters.mine')}
          isSelected={filters.assigneeId !== null}
          onPress={() => onChange({ ...filters, assigneeId: filters.assigneeId ? null : userId })}
        />
        <FilterChip
          label={t('filters.category')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`requests:categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={filters.category}
          onChange={(category) => onChange({ ...filters, category })}
        />
        <FilterChip
          label={t('filters.channel')}
          options={CHANNELS.map((value) => ({
            value,
            label: t(`channels.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
          value={filters.channel}
          onChange={(channel) => onChange({ ...filters, channel })}
        />
        <Chip
          label={t('sections.finished')}
          icon="history"
          isSelected={filters.section === 'finished'}
          onPress={() => toggleSection('finished')}
        />
        <Chip
          label={t('soldOut.title')}
          icon="block"
          onPress={() => navigation.navigate('SoldOut')}
        />
      </ChipRow>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: t('all'), icon: 'apps' }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

interface SettingRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that names the current choice, and opens a sheet with the others. */
export function SettingRow<Value>({ icon, ...sheetProps }: SettingRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find((option) => option.value === sheetProps.value);
  const subtitle = [selected?.label, selected?.description].filter(Boolean).join(' · ');

  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

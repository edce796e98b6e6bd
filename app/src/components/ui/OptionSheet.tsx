import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  /** The sheet closes after the call. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onSelect(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <ListGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

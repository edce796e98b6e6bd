import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';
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
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={String(option.value)}
              role="radio"
              scale="card"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                trailing={
                  <Icon
                    name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                    size="xl"
                    color={isSelected ? '$accent' : '$outline'}
                  />
                }
              />
            </PressableScale>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

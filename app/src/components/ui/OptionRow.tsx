import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** One radio button of a `ListGroup`. */
export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  onPress,
  children,
}: OptionRowProps) {
  return (
    <PressableScale role="radio" scale="card" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            size="xl"
            color={isSelected ? '$accent' : '$outline'}
          />
        }
      >
        {children}
      </ListRow>
    </PressableScale>
  );
}

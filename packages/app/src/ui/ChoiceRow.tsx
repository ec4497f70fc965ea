import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const ICONS_BY_ROLE = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: keyof typeof ICONS_BY_ROLE;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  disabled,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  const { checked, unchecked } = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-label={rowProps.title}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            icon={isChecked ? checked : unchecked}
            color={isChecked ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Touchable } from '../../../ui/Touchable';
import type { MapAction } from '../../map/moreActions';

interface ActionListProps {
  actions: MapAction[];
  /** A row above the actions. */
  children?: ReactNode;
}

export function ActionList({ actions, children }: ActionListProps): ReactNode {
  return (
    <ListGroup>
      {children}
      {actions.map(({ label, icon, color, disabled, shortcut, onPress }, index) => (
        <Touchable key={index} disabled={disabled} shortcut={shortcut} onPress={() => onPress()}>
          <ListRow title={label} titleColor={color} icon={icon} />
        </Touchable>
      ))}
    </ListGroup>
  );
}

interface ActionMenuProps extends ActionListProps {
  title: string;
  subtitle?: string;
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export function ActionMenu({ actions, children, ...sheetProps }: ActionMenuProps): ReactNode {
  const closingActions = actions.map((action) => ({
    ...action,
    onPress() {
      sheetProps.onClose();
      action.onPress();
    },
  }));
  return (
    <ModalSheet {...sheetProps}>
      <ActionList actions={closingActions}>{children}</ActionList>
    </ModalSheet>
  );
}

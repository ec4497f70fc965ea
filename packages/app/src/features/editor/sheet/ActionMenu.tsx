import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import type { MapAction } from '../../map/moreActions';

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: MapAction[];
  /** A row above the actions. */
  children?: ReactNode;
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export function ActionMenu({ actions, children, ...sheetProps }: ActionMenuProps): ReactNode {
  return (
    <ModalSheet {...sheetProps}>
      <ListGroup>
        {children}
        {actions.map(({ label, icon, color, disabled, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            titleColor={color}
            icon={icon}
            trailing={null}
            disabled={disabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}

import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Text } from '../../../ui/Text';

interface SheetRowProps {
  title: string;
  /** Null when it is not known. */
  value: string | null;
  hint: string;
  isOverridden?: boolean;
  children: ReactNode;
}

/** A row that shows a value, and opens a sheet with the controls that edit it. */
export function SheetRow({ title, value, hint, isOverridden, children }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={isOverridden ? 'Set by you' : undefined}
        subtitleColor="warning"
        value={value ?? 'Not set'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={title}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <Text color="textMuted">{hint}</Text>
          {children}
        </ModalSheet>
      )}
    </>
  );
}

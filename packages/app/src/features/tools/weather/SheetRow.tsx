import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { getOptionLabel } from './siteOptions';

interface SheetRowProps {
  title: string;
  /** Null when it is not known. */
  value: string | null;
  hint: string;
  isOverridden: boolean;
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

/** A row for one choice, whose sheet closes when the choice is made. */
export function ChoiceSheetRow<Value>({
  hint,
  onChange,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & { hint: string }): ReactNode {
  const { label, options, value } = controlProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        value={getOptionLabel(options, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          <Text color="textMuted">{hint}</Text>
          <SegmentedControl
            {...controlProps}
            onChange={(newValue) => {
              onChange(newValue);
              setIsOpen(false);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}

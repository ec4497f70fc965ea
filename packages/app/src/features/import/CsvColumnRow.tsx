import type { CsvLayout } from '@wildland/core/formats/import/csv/csvLayout';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';

const MAX_SAMPLE_LENGTH = 40;

interface CsvColumnRowProps {
  label: string;
  layout: CsvLayout;
  columnIndexes: number[];
  onChange: (columnIndexes: number[]) => void;
}

/** Shows the columns that supply one value, and opens a sheet to choose another. */
export function CsvColumnRow({
  label,
  layout,
  columnIndexes,
  onChange,
}: CsvColumnRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function getSample(indexes: number[]): string | undefined {
    const sample = indexes.map((index) => layout.sampleRow[index]).join(' ');
    return sample.trim().slice(0, MAX_SAMPLE_LENGTH) || undefined;
  }

  function chooseColumns(indexes: number[]): void {
    setIsOpen(false);
    onChange(indexes);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={getSample(columnIndexes)}
        value={columnIndexes.map((index) => layout.headers[index]).join(', ') || 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={`${label} column`}
          subtitle="With values from the first row"
          onClose={() => setIsOpen(false)}
        >
          <ListGroup>
            {layout.headers.map((header, index) => (
              <ChoiceRow
                key={index}
                role="radio"
                title={header}
                subtitle={getSample([index])}
                isChecked={columnIndexes.includes(index)}
                onPress={() => chooseColumns([index])}
              />
            ))}
            <ChoiceRow
              role="radio"
              title="Not set"
              isChecked={columnIndexes.length === 0}
              onPress={() => chooseColumns([])}
            />
          </ListGroup>
        </ModalSheet>
      )}
    </>
  );
}

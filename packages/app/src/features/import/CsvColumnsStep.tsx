import {
  hasCoordinateColumns,
  type CsvLayout,
  type CsvMapping,
} from '@wildland/core/formats/import/csv/csvLayout';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { CsvColumnRow } from './CsvColumnRow';
import { formatFileName } from './formatFileName';
import { useImportController, type LoadedFile } from './ImportController';

const ARRANGEMENT_OPTIONS = [
  { value: false, label: 'Two columns' },
  { value: true, label: 'One column' },
];

interface CsvColumnsStepProps {
  file: LoadedFile;
  layout: CsvLayout;
  /** Why the importer asks. */
  message?: string;
}

export function CsvColumnsStep({ file, layout, message }: CsvColumnsStepProps): ReactNode {
  const controller = useImportController();
  const [columns, setColumns] = useState(layout.mapping.columns);
  const [isOneColumn, setIsOneColumn] = useState(
    columns.position.length > 0 && columns.latitude.length === 0,
  );
  const chosenColumns = isOneColumn
    ? { ...columns, latitude: [], longitude: [] }
    : { ...columns, position: [] };

  function renderRow(role: keyof CsvMapping['columns'], label: string): ReactNode {
    return (
      <CsvColumnRow
        label={label}
        layout={layout}
        columnIndexes={columns[role]}
        onChange={(indexes) => setColumns({ ...columns, [role]: indexes })}
      />
    );
  }

  return (
    <Screen
      title="Choose columns"
      subtitle={formatFileName(file.fileName)}
      footer={
        <Button
          label="Preview"
          disabled={!hasCoordinateColumns(chosenColumns)}
          onPress={() =>
            controller.applyCsvMapping(file, { ...layout.mapping, columns: chosenColumns })
          }
        />
      }
    >
      {message !== undefined && <Notice tone="warning" message={message} />}
      <Section title="Coordinates">
        <SegmentedControl
          label="Coordinate columns"
          options={ARRANGEMENT_OPTIONS}
          value={isOneColumn}
          onChange={setIsOneColumn}
        />
        <ListGroup>
          {isOneColumn && renderRow('position', 'Position')}
          {!isOneColumn && renderRow('latitude', 'Latitude')}
          {!isOneColumn && renderRow('longitude', 'Longitude')}
        </ListGroup>
        <Text variant="secondary" color="textMuted">
          {isOneColumn
            ? 'Latitude and longitude together, UTM with its zone, or USNG.'
            : 'Decimal degrees, or degrees with minutes and seconds.'}
        </Text>
      </Section>
      <Section title="Optional">
        <ListGroup>
          {renderRow('name', 'Name')}
          {renderRow('geometry', 'Shape (WKT)')}
        </ListGroup>
      </Section>
    </Screen>
  );
}

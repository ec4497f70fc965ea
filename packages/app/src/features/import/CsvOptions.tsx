import type { CsvLayout } from '@wildland/core/formats/import/csv/csvLayout';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useImportController, type LoadedFile } from './ImportController';

/** The choices that change how a table is read. */
export function CsvOptions({ file, layout }: { file: LoadedFile; layout: CsvLayout }): ReactNode {
  const controller = useImportController();
  const { columns, unsignedHemisphere } = layout.mapping;
  return (
    <ListGroup>
      {unsignedHemisphere && (
        <SwitchRow
          icon={Globe}
          title="Longitudes are west"
          subtitle="As in the US and Canada"
          isOn={unsignedHemisphere === 'west'}
          onChange={(isWest) =>
            controller.applyCsvMapping(file, {
              columns,
              unsignedHemisphere: isWest ? 'west' : 'east',
            })
          }
        />
      )}
      <ListRow
        icon={Columns3}
        title="Choose columns"
        onPress={() => controller.editCsvMapping(file, layout)}
      />
    </ListGroup>
  );
}

import type { FeatureFields } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { useFieldDescriptions, type FieldDescription } from './useFieldDescriptions';
import { VersionMap, VersionMarker } from './VersionMap';

export interface Version {
  title: string;
  detail: string;
  fields: FeatureFields;
}

interface VersionComparisonProps {
  first: Version;
  second?: Version;
}

interface VersionCellsProps extends VersionComparisonProps {
  isHeading?: boolean;
  renderCell: (version: Version) => ReactNode;
}

/** A cell for each version: side by side, or with large text, stacked behind their letters. */
function VersionCells({ first, second, isHeading, renderCell }: VersionCellsProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  if (!second) return renderCell(first);
  const Container = isNarrow ? Column : Row;
  return (
    <Container gap="md" align="stretch">
      {[first, second].map((version, index) => (
        <Row key={index} gap="sm" align="flex-start" grow={!isNarrow}>
          {(isNarrow || isHeading) && <VersionMarker letter={index === 0 ? 'A' : 'B'} />}
          <Column grow>{renderCell(version)}</Column>
        </Row>
      ))}
    </Container>
  );
}

function renderHeading({ title, detail }: Version): ReactNode {
  return (
    <>
      <Text variant="button">{title}</Text>
      <Text variant="secondary" color="textMuted">
        {detail}
      </Text>
    </>
  );
}

function renderValue(field: FieldDescription, { title, fields }: Version): ReactNode {
  const text = field.formatValue(fields);
  return (
    <Column accessible aria-label={`${title}: ${text || 'None'}`}>
      {field.name === 'color' ? (
        <FeatureIcon feature={{ ...fields, symbolCode: null }} />
      ) : (
        <Text color={text === '' ? 'textMuted' : 'text'}>{text || 'None'}</Text>
      )}
    </Column>
  );
}

/** Two versions of a feature on a map and in the fields where they differ, or a summary of one. */
export function VersionComparison(versions: VersionComparisonProps): ReactNode {
  const { first, second } = versions;
  const shownFields = useFieldDescriptions(first.fields, second?.fields);
  return (
    <ListGroup>
      <VersionMap first={first.fields} second={second?.fields} />
      <Column style={styles.row}>
        <VersionCells {...versions} isHeading renderCell={renderHeading} />
      </Column>
      {shownFields.map((field) => (
        <Column key={field.name} gap="xs" style={styles.row}>
          <Text variant="sectionLabel" color="textMuted">
            {field.label}
          </Text>
          <VersionCells {...versions} renderCell={(version) => renderValue(field, version)} />
        </Column>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

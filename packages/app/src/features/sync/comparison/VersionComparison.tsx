import type { FeatureFields } from '@wildland/core/model/feature';
import { dequal as isEqual } from 'dequal/lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { useFieldDescriptions, type FieldDescription } from './useFieldDescriptions';
import { VersionMap, VersionMarker } from './VersionMap';

const SUMMARY_FIELD_NAMES: (keyof FeatureFields)[] = ['name', 'symbolCode', 'geometry', 'notes'];

export interface Version {
  title: string;
  detail: string;
  fields: FeatureFields;
}

function FieldValue({
  field,
  fields,
}: {
  field: FieldDescription;
  fields: FeatureFields;
}): ReactNode {
  if (field.name === 'color') return <FeatureIcon feature={{ ...fields, symbolCode: null }} />;
  const text = field.formatValue(fields);
  return <Text color={text === '' ? 'textMuted' : 'text'}>{text || 'None'}</Text>;
}

/** Two versions of a feature on a map and in the fields where they differ, or a summary of one. */
export function VersionComparison({ versions }: { versions: Version[] }): ReactNode {
  const [first, second] = versions.map(({ fields }) => fields);
  const shownFields = useFieldDescriptions(first?.geometry.type === 'Point').filter(({ name }) =>
    second ? !isEqual(first?.[name], second[name]) : SUMMARY_FIELD_NAMES.includes(name),
  );

  return (
    <ListGroup>
      {first && <VersionMap first={first} second={second} />}
      <Row gap="md" align="flex-start" style={styles.row}>
        {versions.map(({ title, detail }, index) => (
          <Column key={index} grow gap="xs">
            <Row gap="sm">
              {second && <VersionMarker letter={index === 0 ? 'A' : 'B'} />}
              <Text variant="button" numberOfLines={2}>
                {title}
              </Text>
            </Row>
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          </Column>
        ))}
      </Row>
      {shownFields.map((field) => (
        <Column key={field.name} gap="xs" style={styles.row}>
          <Text variant="sectionLabel" color="textMuted">
            {field.label}
          </Text>
          <Row gap="md" align="flex-start">
            {versions.map(({ title, fields }, index) => (
              <Column
                key={index}
                grow
                accessible
                aria-label={`${title}: ${field.formatValue(fields) || 'None'}`}
              >
                <FieldValue field={field} fields={fields} />
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

import { getFieldValue, type Report } from '@wildland/core/reports/report';
import type { FieldDefinition } from '@wildland/core/reports/reportForm';
import { listReportSections } from '@wildland/core/reports/reportSections';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { LabeledControl } from '../../editor/LabeledControl';
import { FieldSuggestions } from './FieldSuggestions';
import { LocationEditor } from './LocationEditor';
import { useReportPrefill } from './useReportPrefill';
import { useReportStore } from './useReportStore';
import { ValueField } from './ValueField';

export function ReportForm({ report }: { report: Report }): ReactNode {
  useReportPrefill(report, { isReadingAloud: false });
  const store = useReportStore(report.kind);
  const isNarrow = useIsNarrowLayout();
  const { showSaveError, showSnackbar } = useFeedback();
  const setValue = useCallback(
    (key: string, value: string) => void store.setFieldValue(key, value).catch(showSaveError),
    [store, showSaveError],
  );

  function applySuggestion({ key, label }: FieldDefinition, value: string): void {
    const previousValue = getFieldValue(report, key);
    setValue(key, value);
    if (previousValue === '' || previousValue === value) return;
    showSnackbar({
      message: `${label} replaced`,
      action: { label: 'Undo', onPress: () => setValue(key, previousValue) },
    });
  }

  function renderField(field: FieldDefinition): ReactNode {
    if (field.type === 'location') {
      return (
        <LabeledControl label={field.label}>
          <Card>
            <LocationEditor label={field.label} report={report} />
          </Card>
        </LabeledControl>
      );
    }
    return (
      <>
        <ValueField field={field} value={getFieldValue(report, field.key)} onChange={setValue} />
        {field.type !== 'choice' && field.suggestionSource && (
          <FieldSuggestions
            source={field.suggestionSource}
            location={report.location}
            onPick={(value) => applySuggestion(field, value)}
          />
        )}
      </>
    );
  }

  return listReportSections(report).map(({ title, instruction, fields }) => (
    <Column key={title} gap="sm" style={styles.section}>
      <Text role="heading" variant="sheetTitle" color="primary">
        {title}
      </Text>
      {instruction !== undefined && <Text>{instruction}</Text>}
      <Row wrap gap="md" align="flex-end">
        {fields.map((field) => (
          <Column
            key={field.key}
            gap="sm"
            style={'isHalfWidth' in field && !isNarrow ? styles.halfWidth : styles.fullWidth}
          >
            {renderField(field)}
          </Column>
        ))}
      </Row>
    </Column>
  ));
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.sm },
  fullWidth: { width: '100%' },
  halfWidth: { width: '40%', flexGrow: 1 },
});

import { parseCoordinates } from '@wildland/core/coordinates/parseCoordinates';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { CoordinateReading } from '../coordinates/CoordinateReading';
import { PositionSheet } from '../coordinates/PositionSheet';
import { useMap } from '../map/useMap';
import { NameResults } from './NameResults';
import { SearchHints } from './SearchHints';

// Two numbers with little else between them; "DP-20" and "Road 5" are names.
const COORDINATE_LIKE_PATTERN = /\d\D{1,6}\d/;

/** One box for the map's features, place names and coordinates. */
export function SearchSheet(): ReactNode {
  const map = useMap();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const coordinates = parseCoordinates(text);

  function showCoordinates(): void {
    if (!coordinates.ok) return;
    map.openPanel(<PositionSheet position={coordinates.value.position} captureMethod="typed" />);
  }

  function renderResults(): ReactNode {
    if (coordinates.ok) {
      return (
        <CoordinateReading
          coordinates={coordinates.value}
          onChangeText={setText}
          onPress={showCoordinates}
        />
      );
    }
    if (query === '') return <SearchHints />;
    return (
      <NameResults
        query={query}
        coordinateError={COORDINATE_LIKE_PATTERN.test(text) ? coordinates.error : null}
      />
    );
  }

  return (
    <Sheet title="Search" isScrollable={false} onClose={map.closePanel}>
      <SearchField
        autoFocus
        placeholder="Name or coordinates"
        value={text}
        onChangeText={setText}
        onSubmitEditing={showCoordinates}
      />
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {renderResults()}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACING.lg, paddingBottom: SPACING.lg } });

import { getAreaM2 } from '@wildland/core/geo/measurements';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import type { ReportLocation } from '@wildland/core/reports/report';
import type { TextFieldDefinition } from '@wildland/core/reports/reportForm';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { buildRadioScript } from '@wildland/core/weather/radioScript';
import { findPreviousObservation } from '@wildland/core/weather/trend';
import { format } from 'date-fns/format';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useState, type ReactNode } from 'react';
import { useNowMs } from '../../../runtime/useNowMs';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { LabeledControl } from '../../editor/LabeledControl';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { formatAcres } from '../formatAcres';
import { PolygonPicker } from '../PolygonPicker';
import { TOOLS } from '../tools';
import { useObservations } from '../weather/useObservations';
import { useEvacuationSites } from './useEvacuationSites';

interface SuggestionProps {
  onPick: (value: string) => void;
}

function SiteSuggestions({ origin, onPick }: SuggestionProps & { origin: Position }): ReactNode {
  const sites = useEvacuationSites(origin);
  if (sites.length === 0) return <Notice message="The open map has no helispots or drop points." />;
  return (
    <LabeledControl label="Nearest to the patient, in a straight line">
      <ListGroup>
        {sites.map(({ feature, distanceAndBearing, coordinates }) => (
          <ListRow
            key={feature.id}
            leading={<FeatureIcon feature={feature} />}
            title={getFeatureTitle(feature)}
            subtitle={distanceAndBearing}
            trailing={
              <Text variant="button" color="primary">
                Use
              </Text>
            }
            onPress={() => onPick(`${getFeatureTitle(feature)}\n${coordinates}`)}
          />
        ))}
      </ListGroup>
    </LabeledControl>
  );
}

function PolygonSuggestion({ onPick }: SuggestionProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Pentagon}
        label="Use a polygon’s acres"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PolygonPicker
          onPick={({ geometry }) => onPick(formatAcres(getAreaM2(geometry)))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function WeatherSuggestion({ onPick }: SuggestionProps): ReactNode {
  const observation = findPreviousObservation(useObservations() ?? [], useNowMs(MINUTE_MS));
  return (
    observation && (
      <Button
        variant="secondary"
        icon={TOOLS.weather.icon}
        label={`Use your ${format(observation.timeMs, 'HH:mm')} observation`}
        onPress={() => onPick(buildRadioScript(observation).join(' '))}
      />
    )
  );
}

interface FieldSuggestionsProps extends SuggestionProps {
  source: NonNullable<TextFieldDefinition['suggestionSource']>;
  location: ReportLocation | null;
}

/** Offers values for a field from the open map or the weather log. */
export function FieldSuggestions({ source, location, onPick }: FieldSuggestionsProps): ReactNode {
  switch (source) {
    case 'evacuationSites':
      return location && <SiteSuggestions origin={location.position} onPick={onPick} />;
    case 'polygons':
      return <PolygonSuggestion onPick={onPick} />;
    case 'weather':
      return <WeatherSuggestion onPick={onPick} />;
  }
}

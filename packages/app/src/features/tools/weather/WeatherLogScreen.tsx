import { groupItems } from '@wildland/core/groupItems';
import { DAY_MS } from '@wildland/core/time/durations';
import { formatReadings, type Observation } from '@wildland/core/weather/observation';
import { findPreviousObservation } from '@wildland/core/weather/trend';
import { writeObservationCsv } from '@wildland/core/weather/writeObservationCsv';
import { format } from 'date-fns/format';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { GroupedList } from '../../../ui/GroupedList';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { TOOLS } from '../tools';
import { RadioScriptSheet } from './RadioScriptSheet';
import { TrendChart } from './TrendChart';
import { useObservations } from './useObservations';

const TITLE = 'Weather log';

function ObservationRow({
  observation,
  onPress,
}: {
  observation: Observation;
  onPress: () => void;
}): ReactNode {
  const { timeMs, windMph, windDirection, ignitionPercent } = observation;
  const subtitle = joinDetails(
    windMph !== null && `${windDirection ?? 'Wind'} ${windMph} mph`,
    ignitionPercent !== undefined && `Ignition ${ignitionPercent}%`,
  );
  return (
    <ListRow
      leading={
        <Text variant="statValue" maxFontSizeMultiplier={1}>
          {format(timeMs, 'HH:mm')}
        </Text>
      }
      title={formatReadings(observation)}
      subtitle={subtitle || undefined}
      onPress={onPress}
    />
  );
}

function formatDay({ timeMs }: Observation): string {
  return format(timeMs, 'EEEE, MMM d, yyyy');
}

function ExportButton({ observations }: { observations: Observation[] }): ReactNode {
  const { clock, services } = useRuntime();
  const { showError } = useFeedback();
  const label = useIsNarrowLayout() ? 'Export' : 'Export CSV';

  function shareCsv(): void {
    services.shareSheet
      .shareFile({
        name: `${format(clock.getTimeMs(), 'yyyyMMdd_HHmm')}_Weather.csv`,
        mimeType: 'text/csv',
        bytes: new TextEncoder().encode(writeObservationCsv([...observations].reverse())),
      })
      .catch(() => showError('Couldn’t export the log. Try again.'));
  }

  return <Button grow variant="secondary" icon={Share} label={label} onPress={shareCsv} />;
}

export function WeatherLogScreen(): ReactNode {
  const observations = useObservations();
  const [selectedObservation, setSelectedObservation] = useState<Observation | null>(null);
  const latestObservation = observations?.[0];
  if (!latestObservation) {
    return (
      <Screen title={TITLE}>
        {observations ? (
          <EmptyState
            icon={TOOLS.weather.icon}
            title="No observations yet"
            message="Save one on the Weather screen to get a radio script. Two make a trend."
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const groups = groupItems(observations, formatDay).map((dayObservations) => ({
    title: formatDay(dayObservations[0]),
    rows: dayObservations.map((observation) => ({
      key: observation.id,
      renderRow: () => (
        <ObservationRow
          observation={observation}
          onPress={() => setSelectedObservation(observation)}
        />
      ),
    })),
  }));
  const chartedObservations = observations.filter(
    ({ timeMs }) => latestObservation.timeMs - timeMs <= DAY_MS,
  );
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={
        <Row gap="sm">
          <ExportButton observations={observations} />
          <Button
            grow
            icon={Megaphone}
            label="Radio script"
            onPress={() => setSelectedObservation(latestObservation)}
          />
        </Row>
      }
    >
      <GroupedList groups={groups} header={<TrendChart observations={chartedObservations} />} />
      {selectedObservation && (
        <RadioScriptSheet
          observation={selectedObservation}
          previous={findPreviousObservation(observations, selectedObservation.timeMs)}
          onClose={() => setSelectedObservation(null)}
        />
      )}
    </Screen>
  );
}

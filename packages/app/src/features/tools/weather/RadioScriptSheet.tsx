import type { Observation } from '@wildland/core/weather/observation';
import { buildRadioScript } from '@wildland/core/weather/radioScript';
import { format } from 'date-fns/format';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Text } from '../../../ui/Text';
import { CopyButton } from '../../coordinates/CopyButton';
import { useDeleteDocument } from '../useDeleteDocument';
import { observationCollection } from './useObservations';

interface RadioScriptSheetProps {
  observation: Observation;
  previous: Observation | undefined;
  onClose: () => void;
}

export function RadioScriptSheet({
  observation,
  previous,
  onClose,
}: RadioScriptSheetProps): ReactNode {
  const deleteObservation = useDeleteDocument(observationCollection, 'Observation deleted');
  const sentences = buildRadioScript(observation, previous);
  return (
    <ModalSheet
      title="Radio script"
      subtitle={joinDetails(
        format(observation.timeMs, 'MMM d'),
        previous && `Changes since ${format(previous.timeMs, 'HH:mm')}`,
      )}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <CopyButton text={sentences.join(' ')} />
          <IconButton
            label="Delete observation"
            icon={Trash}
            variant="square"
            color="danger"
            onPress={() => {
              deleteObservation(observation);
              onClose();
            }}
          />
        </Row>
      }
    >
      <Column gap="md">
        {sentences.map((sentence) => (
          <Text key={sentence} variant="screenTitle" maxFontSizeMultiplier={1.2}>
            {sentence}
          </Text>
        ))}
      </Column>
    </ModalSheet>
  );
}

import type { Placement } from '@wildland/core/editing/draft';
import type { Position } from '@wildland/core/model/geometry';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ModalSheet } from '../../../ui/ModalSheet';
import { CoordinateField } from '../../coordinates/CoordinateField';

interface CoordinatesSheetProps {
  onPlace: (placement: Placement) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ onPlace, onClose }: CoordinatesSheetProps): ReactNode {
  const [position, setPosition] = useState<Position | null>(null);

  function placePosition(): void {
    if (position) onPlace({ position, captureMethod: 'typed' });
  }

  return (
    <ModalSheet
      title="Type coordinates"
      onClose={onClose}
      footer={
        <Button
          label="Use this position"
          variant="accent"
          disabled={!position}
          onPress={placePosition}
        />
      }
    >
      <CoordinateField autoFocus onChange={setPosition} onSubmit={placePosition} />
    </ModalSheet>
  );
}

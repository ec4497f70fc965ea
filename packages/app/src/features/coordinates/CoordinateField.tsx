import { parseCoordinates } from '@wildland/core/coordinates/parseCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import { useState, type ReactNode } from 'react';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { CoordinateReading } from './CoordinateReading';

const FORMAT_HINT = 'Latitude and longitude in any format, UTM or USNG.';
/** A whole position then fits the field on a 320 pt phone. */
const MAX_INPUT_FONT_SCALE = 1.4;

interface CoordinateFieldProps {
  label?: string;
  autoFocus?: boolean;
  /** Receives null while the text is not a valid position. */
  onChange: (position: Position | null) => void;
  onSubmit?: () => void;
}

/** One field for coordinates in every format. */
export function CoordinateField({
  label = 'Coordinates',
  autoFocus,
  onChange,
  onSubmit,
}: CoordinateFieldProps): ReactNode {
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const result = parseCoordinates(text);
  const problem = result.ok || text.trim() === '' ? undefined : result.error;

  function changeText(newText: string): void {
    const newResult = parseCoordinates(newText);
    setText(newText);
    onChange(newResult.ok ? newResult.value.position : null);
  }

  return (
    <Column gap="sm">
      <FontScaleLimit maxScale={MAX_INPUT_FONT_SCALE}>
        <TextField
          label={label}
          placeholder="37 44.212 119 30.871"
          value={text}
          // Half-typed text is not an error yet.
          hint={result.ok ? undefined : (problem ?? FORMAT_HINT)}
          error={isFocused ? undefined : problem}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </FontScaleLimit>
      {result.ok && <CoordinateReading coordinates={result.value} onChangeText={changeText} />}
    </Column>
  );
}

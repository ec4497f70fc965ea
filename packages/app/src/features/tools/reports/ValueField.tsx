import type { ChoiceFieldDefinition, TextFieldDefinition } from '@wildland/core/reports/reportForm';
import { dequal as isEqual } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import type { Action } from '../../../ui/Button';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
import { LabeledControl } from '../../editor/LabeledControl';
import { ColorTab } from '../../guide/ColorTab';
import { openGuideSection } from '../../guide/guideNavigation';
import { LabeledChoice } from '../LabeledChoice';

const CPR_ACTION: Action = {
  label: 'CPR steps',
  onPress: () => openGuideSection('cpr', { blockIndex: 0 }),
};

interface FieldProps<Definition> {
  field: Definition;
  value: string;
  onChange: (key: string, value: string) => void;
}

/** Pressing the selected option clears it, so that a mistaken finding is not read out. */
function ChoiceField({ field, value, onChange }: FieldProps<ChoiceFieldDefinition>): ReactNode {
  const { key, label, options, columnCount, detailsByOption } = field;
  const toggleOption = (option: string): void => onChange(key, option === value ? '' : option);
  if (!detailsByOption) {
    const segments = options.map((option) => ({ value: option, label: option }));
    const prompt = field.resuscitationPromptsByOption?.[value];
    return (
      <>
        <LabeledChoice
          label={label}
          options={segments}
          columnCount={columnCount}
          value={value}
          onChange={toggleOption}
        />
        {prompt !== undefined && <Notice tone="danger" message={prompt} action={CPR_ACTION} />}
      </>
    );
  }
  return (
    <LabeledControl label={label}>
      <ListGroup>
        {Object.entries(detailsByOption).map(([option, { color, description }]) => (
          <ChoiceRow
            key={option}
            role="radio"
            leading={<ColorTab color={color} />}
            title={option}
            subtitle={description}
            isChecked={option === value}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ListGroup>
    </LabeledControl>
  );
}

/** Memoized, so that a keystroke renders one field instead of the whole form. */
export const ValueField = memo(function ValueField({
  field,
  value,
  onChange,
}: FieldProps<TextFieldDefinition | ChoiceFieldDefinition>): ReactNode {
  if (field.type === 'choice') {
    return <ChoiceField field={field} value={value} onChange={onChange} />;
  }
  return (
    <TextField
      label={field.label}
      hint={field.hint}
      value={value}
      multiline={field.type === 'paragraph'}
      keyboardType={field.type === 'number' ? 'decimal-pad' : 'default'}
      autoComplete="off"
      // Autocorrect rewrites callsigns and medical abbreviations.
      autoCorrect={false}
      onChangeText={(text) => onChange(field.key, text)}
    />
  );
}, isEqual);

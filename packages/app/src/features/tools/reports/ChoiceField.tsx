import type { ChoiceFieldDefinition } from '@wildland/core/reports/reportForm';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Column } from '../../../ui/layout';
import { TONES } from '../../../ui/themes';
import { MAX_LABEL_FONT_SCALE } from '../../../ui/useFontScale';
import { useColors } from '../../../ui/useTheme';
import { LabeledControl } from '../../editor/LabeledControl';
import { ColorTab } from '../../guide/ColorTab';
import { openGuideSection } from '../../guide/guideNavigation';
import { LabeledChoice } from '../LabeledChoice';

const TONES_BY_COLOR = { red: TONES.danger, yellow: TONES.warning, green: TONES.primary };

interface PriorityOptionProps {
  title: string;
  color: keyof typeof TONES_BY_COLOR;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

function PriorityOption({
  title,
  color,
  description,
  isSelected,
  onPress,
}: PriorityOptionProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES_BY_COLOR[color];
  const selectedStyle = { borderColor: colors[foreground], backgroundColor: colors[background] };
  return (
    <Card variant="flush" style={[{ borderWidth: 2 }, isSelected && selectedStyle]}>
      <ChoiceRow
        role="radio"
        leading={<ColorTab color={color} />}
        title={title}
        subtitle={description}
        isChecked={isSelected}
        onPress={onPress}
      />
    </Card>
  );
}

interface ChoiceFieldProps {
  field: ChoiceFieldDefinition;
  value: string;
  onChange: (value: string) => void;
}

/** Pressing the selected option clears it, so that a mistaken finding is not read out. */
export function ChoiceField({ field, value, onChange }: ChoiceFieldProps): ReactNode {
  const { label, options, columnCount, detailsByOption } = field;
  const toggleOption = (option: string): void => onChange(option === value ? '' : option);

  if (detailsByOption) {
    return (
      <LabeledControl label={label}>
        <FontScaleLimit maxScale={MAX_LABEL_FONT_SCALE}>
          <Column role="radiogroup" aria-label={label} gap="sm">
            {Object.entries(detailsByOption).map(([option, details]) => (
              <PriorityOption
                key={option}
                title={option}
                {...details}
                isSelected={option === value}
                onPress={() => toggleOption(option)}
              />
            ))}
          </Column>
        </FontScaleLimit>
      </LabeledControl>
    );
  }

  const prompt = field.resuscitationPromptsByOption?.[value];
  return (
    <>
      <LabeledChoice
        label={label}
        options={options.map((option) => ({ value: option, label: option }))}
        columnCount={columnCount}
        value={value}
        onChange={toggleOption}
      />
      {prompt !== undefined && (
        <Button
          variant="danger"
          icon={BookOpen}
          label={`${prompt} See the steps`}
          onPress={() => openGuideSection('cpr', { blockIndex: 0 })}
        />
      )}
    </>
  );
}

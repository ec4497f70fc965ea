import type { ChoiceFieldDefinition } from '@wildland/core/reports/reportForm';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Column } from '../../../ui/layout';
import { MAX_LABEL_FONT_SCALE } from '../../../ui/useFontScale';
import { createStyles } from '../../../ui/useTheme';
import { LabeledControl } from '../../editor/LabeledControl';
import { ColorTab } from '../../guide/ColorTab';
import { openGuideSection } from '../../guide/guideNavigation';
import { LabeledChoice } from '../LabeledChoice';

interface ChoiceFieldProps {
  field: ChoiceFieldDefinition;
  value: string;
  onChange: (value: string) => void;
}

/** Pressing the selected option clears it, so that a mistaken finding is not read out. */
export function ChoiceField({ field, value, onChange }: ChoiceFieldProps): ReactNode {
  const styles = useStyles();
  const { label, options, columnCount, detailsByOption } = field;
  const toggleOption = (option: string): void => onChange(option === value ? '' : option);

  if (detailsByOption) {
    return (
      <LabeledControl label={label}>
        <FontScaleLimit maxScale={MAX_LABEL_FONT_SCALE}>
          <Column role="radiogroup" aria-label={label} gap="sm">
            {Object.entries(detailsByOption).map(([option, { color, description }]) => (
              <Card
                key={option}
                variant="flush"
                style={[styles.option, option === value && styles.selected]}
              >
                <ChoiceRow
                  role="radio"
                  leading={<ColorTab color={color} />}
                  title={option}
                  subtitle={description}
                  isChecked={option === value}
                  onPress={() => toggleOption(option)}
                />
              </Card>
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

const useStyles = createStyles((colors) => ({
  option: { borderWidth: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));

import type { ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { fontStepSetting } from './guideSettings';
import { FONT_STEPS, getTypography } from './typography';

/** Each button shows a letter at the size that it selects. */
export function FontStepControl(): ReactNode {
  const styles = useStyles();
  const [fontStep, setFontStep] = useSetting(fontStepSetting);
  return (
    <Row role="radiogroup" aria-label="Text size" gap="sm" align="stretch">
      {FONT_STEPS.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={`Text size ${step}`}
          aria-checked={step === fontStep}
          onPress={() => setFontStep(step)}
          style={[styles.step, step === fontStep && styles.selected]}
        >
          <Text
            color={step === fontStep ? 'onPrimary' : 'text'}
            align="center"
            style={getTypography(step).subheading}
          >
            A
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  step: {
    flex: 1,
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));

import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../runtime/useSetting';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { useAppThemeName } from '../settings/displaySettings';
import { FontStepControl } from './FontStepControl';
import { schemeSetting } from './guideSettings';

const SCHEME_OPTIONS = [
  { value: 'app', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'nightRed', label: 'Night red' },
] as const;

function SchemeControl(): ReactNode {
  const [scheme, setScheme] = useSetting(schemeSetting);
  if (useAppThemeName() === 'nightRed') {
    return (
      <Notice icon={Moon} message="Night red is on for the whole app. Change it in Settings." />
    );
  }
  return (
    <SegmentedControl label="Colors" options={SCHEME_OPTIONS} value={scheme} onChange={setScheme} />
  );
}

function AppearanceControls(): ReactNode {
  return (
    <FontScaleLimit maxScale={1.2}>
      <Row wrap style={styles.controls}>
        <View style={styles.control}>
          <FontStepControl />
        </View>
        <View style={styles.control}>
          <SchemeControl />
        </View>
      </Row>
    </FontScaleLimit>
  );
}

/**
 * Adds the text size and color controls, with the screen as their preview. A side panel would cover
 * the text, so a wide window shows them below the header.
 */
export function ScreenWithAppearance({
  headerActions,
  children,
  ...props
}: ComponentProps<typeof Screen>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWideLayout();
  return (
    <>
      <Screen
        {...props}
        headerActions={
          <>
            {headerActions}
            <IconButton
              label="Text size and colors"
              icon={ALargeSmall}
              isSelected={isOpen}
              onPress={() => setIsOpen(!isOpen)}
            />
          </>
        }
      >
        {isOpen && isWide && <AppearanceControls />}
        {children}
      </Screen>
      {isOpen && !isWide && (
        <Sheet title="Text size and colors" onClose={() => setIsOpen(false)}>
          <AppearanceControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: SPACING.md, columnGap: SPACING.xl },
  // The controls share a row where two of this width fit.
  control: { width: 280, flexGrow: 1 },
});

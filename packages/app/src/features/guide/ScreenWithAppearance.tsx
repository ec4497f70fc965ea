import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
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

/** Adds the text size and color sheet. It is not modal, so that the screen is its preview. */
export function ScreenWithAppearance({
  headerActions,
  ...props
}: ComponentProps<typeof Screen>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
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
              onPress={() => setIsOpen(!isOpen)}
            />
          </>
        }
      />
      {isOpen && (
        <Sheet title="Text size and colors" onClose={() => setIsOpen(false)}>
          <FontScaleLimit maxScale={1.2}>
            <FontStepControl />
            <SchemeControl />
          </FontScaleLimit>
        </Sheet>
      )}
    </>
  );
}

import { IconButton } from '@wildland/app/src/ui/IconButton';
import { Row } from '@wildland/app/src/ui/layout';
import { ModalSheet } from '@wildland/app/src/ui/ModalSheet';
import { Section } from '@wildland/app/src/ui/Section';
import { Text } from '@wildland/app/src/ui/Text';
import { SPACING } from '@wildland/app/src/ui/tokens';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyCap } from './KeyCap';

const SHORTCUTS_BY_SECTION: Record<string, Record<string, string[]>> = {
  Map: {
    Mark: ['M'],
    Symbol: ['S'],
    Line: ['L'],
    Polygon: ['P'],
    Measure: ['R'],
    Search: ['/'],
    'Feature list': ['F'],
    Zoom: ['Plus', '-'],
    'Move the map': ['Arrows'],
    'Close the panel': ['Escape'],
  },
  Drawing: {
    'Add or place a point': ['A'],
    Finish: ['Enter'],
    Undo: ['Control+Z'],
    Redo: ['Control+Y'],
    'Adjust points': ['V'],
    Extend: ['E'],
    Join: ['J'],
    'Delete the point': ['Delete'],
  },
  'Selected feature': {
    Edit: ['E'],
    'Move or reshape': ['V'],
    'Guide me': ['G'],
    Delete: ['Delete'],
  },
  Anywhere: { Tabs: ['1–5'], 'This list': ['?'] },
};

/** A button at the foot of the tab rail that lists the keyboard shortcuts. */
export function ShortcutHelp(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <IconButton
        label="Keyboard shortcuts"
        shortcut="?"
        icon={Keyboard}
        variant="plain"
        color="textMuted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title="Keyboard shortcuts" onClose={() => setIsOpen(false)}>
          {Object.entries(SHORTCUTS_BY_SECTION).map(([title, shortcutsByAction]) => (
            <Section key={title} title={title}>
              <Row wrap justify="space-between">
                {Object.entries(shortcutsByAction).map(([action, shortcuts]) => (
                  <Row key={action} gap="xs" style={styles.entry}>
                    <Text style={styles.action}>{action}</Text>
                    {shortcuts.map((shortcut) => (
                      <KeyCap key={shortcut} shortcut={shortcut} />
                    ))}
                  </Row>
                ))}
              </Row>
            </Section>
          ))}
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: 18, bottom: 18 },
  entry: { width: '46%', paddingVertical: SPACING.xs },
  action: { flex: 1 },
});

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { TextInput, type TextInputProps } from './TextInput';
import { RADIUS, SPACING } from './tokens';
import { createStyles } from './useTheme';

// A placeholder cannot wrap.
const MAX_SEARCH_FONT_SCALE = 1.25;

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon icon={Search} color="textMuted" size={22} />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          color="textMuted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  input: { paddingHorizontal: SPACING.sm },
}));

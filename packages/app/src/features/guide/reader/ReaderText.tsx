import type { TextRun } from '@wildland/core/guide/model';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../../ui/Text';
import type { Typography } from '../typography';
import { useReader } from './ReaderContext';
import { TextRuns } from './TextRuns';

interface ReaderTextProps extends Omit<ComponentProps<typeof Text>, 'variant' | 'children'> {
  variant?: keyof Typography;
  /** Only runs get the search highlight. */
  children: TextRun[] | string;
}

/** Text at the reader's font step. */
export function ReaderText({
  variant = 'body',
  style,
  children,
  ...props
}: ReaderTextProps): ReactNode {
  const { typography, maxFontScale, highlightedTerms } = useReader();
  return (
    <Text maxFontSizeMultiplier={maxFontScale} style={[typography[variant], style]} {...props}>
      {typeof children === 'string' ? (
        children
      ) : (
        <TextRuns runs={children} terms={highlightedTerms} />
      )}
    </Text>
  );
}

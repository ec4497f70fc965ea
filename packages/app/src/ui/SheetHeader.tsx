import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsNarrowLayout } from './useWindowClass';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Left out when the text needs the whole width. */
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const subtitleText = subtitle !== undefined && (
    <Text variant="secondary" color="textMuted" numberOfLines={2}>
      {subtitle}
    </Text>
  );
  return (
    <>
      <Row gap="md">
        {!isNarrow && leading}
        <Column grow>
          <Text
            role="heading"
            variant="sheetTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={isNarrow ? 1.1 : undefined}
          >
            {title}
          </Text>
          {!isNarrow && subtitleText}
        </Column>
        <IconButton label="Close" shortcut="Escape" icon={X} onPress={onClose} />
      </Row>
      {isNarrow && subtitleText}
    </>
  );
}

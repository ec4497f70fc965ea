import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';

interface CaptionedSquareProps {
  /** A QR code or a viewfinder. */
  square: ReactNode;
  children: ReactNode;
}

/** Shows `children` below `square` or, on a phone in landscape, beside it. */
export function CaptionedSquare({ square, children }: CaptionedSquareProps): ReactNode {
  const isLandscape = useIsLandscapePhone();
  return (
    <Column gap="lg" style={isLandscape && { flexDirection: 'row' }}>
      <Column grow={isLandscape}>{square}</Column>
      <Column grow={isLandscape} gap="md" justify="center">
        {children}
      </Column>
    </Column>
  );
}

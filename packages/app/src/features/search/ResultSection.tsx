import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { DistanceOrigin } from '../coordinates/useDistanceOrigin';

interface ResultSectionProps {
  title: string;
  origin: DistanceOrigin;
  footnote?: string;
  children: ReactNode;
}

export function ResultSection({
  title,
  origin,
  footnote,
  children,
}: ResultSectionProps): ReactNode {
  return (
    <Section
      title={title}
      trailing={
        <Text variant="caption" color="textMuted">
          From {origin.name}
        </Text>
      }
    >
      <ListGroup>{children}</ListGroup>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';
import type { ColorName } from './themes';

interface SectionProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  color = 'textMuted',
  trailing,
  children,
}: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="sectionLabel" color={color}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

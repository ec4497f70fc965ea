import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;

interface ButtonFooterProps {
  primaryAction: Action;
  secondaryActions: Action[];
}

/** The primary action has a row of its own, unless the window has no height to spare. */
export function ButtonFooter({ primaryAction, secondaryActions }: ButtonFooterProps): ReactNode {
  const isOneRow = useIsLandscapePhone();
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        {secondaryActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" grow />
        ))}
        {isOneRow && <Button {...primaryAction} grow />}
      </Row>
      {!isOneRow && <Button {...primaryAction} />}
    </Column>
  );
}

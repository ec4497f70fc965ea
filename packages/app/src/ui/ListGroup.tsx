import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { useColors } from './useTheme';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

/** A card of rows with dividers between them. A long list uses FlashList instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="flush">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

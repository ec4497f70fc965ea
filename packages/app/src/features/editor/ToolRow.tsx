import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import type { MapAction } from '../map/moreActions';
import { ToolbarButton } from '../map/ToolbarButton';

export function ToolRow({ tools }: { tools: MapAction[] }): ReactNode {
  return (
    <Row align="flex-start">
      {tools.map((tool) => (
        <Column key={tool.label} grow>
          <ToolbarButton {...tool} />
        </Column>
      ))}
    </Row>
  );
}

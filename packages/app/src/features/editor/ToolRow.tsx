import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import type { MapAction } from '../map/moreActions';
import { ToolbarButton } from '../map/ToolbarButton';

export function ToolRow({ tools }: { tools: MapAction[] }): ReactNode {
  return (
    <Row>
      {tools.map((tool) => (
        <ToolbarButton key={tool.label} {...tool} />
      ))}
    </Row>
  );
}

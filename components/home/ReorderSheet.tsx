import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import type { Tool } from '@/constants/catalogue';

type Props = { tools: Tool[]; onReorder: (tools: Tool[]) => void; onClose: () => void };

export function ReorderSheet({ tools, onReorder, onClose }: Props): ReactNode {
  const swapWithNext = (index: number): void =>
    onReorder([...tools.slice(0, index), tools[index + 1], tools[index], ...tools.slice(index + 2)]);
  return (
    <Sheet title="Reorder favourites" onClose={onClose}>
      <RowGroup>
        {tools.map((tool, index) => (
          <Tinted key={tool.id} hue={tool.hue}>
            <Row icon={tool.icon} title={tool.name}>
              <IconButton
                label={`Move ${tool.name} earlier`}
                icon="arrow-up"
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <IconButton
                label={`Move ${tool.name} later`}
                icon="arrow-down"
                disabled={index === tools.length - 1}
                onPress={() => swapWithNext(index)}
              />
            </Row>
          </Tinted>
        ))}
      </RowGroup>
      <Text kind="caption">You can also hold a favourite on Home and drag it.</Text>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton, type ButtonProps } from '@/components/ui/Button';
import type { Tool } from '@/constants/catalogue';
import { useRecords } from '@/context/records';
import { toggleStar } from '@/lib/records/favourites';

export function StarButton({
  tool,
  ...rest
}: { tool: Tool } & Pick<ButtonProps, 'style' | 'testID'>): ReactNode {
  const { favourites } = useRecords();
  const isStarred = useStore(favourites, (all) => all.some(({ toolId }) => toolId === tool.id));
  return (
    <IconButton
      label={`${isStarred ? 'Unstar' : 'Star'} ${tool.name}`}
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'star' : 'quiet'}
      fill="plain"
      onPress={() => void favourites.update((all) => toggleStar(all, tool.id))}
      {...rest}
    />
  );
}

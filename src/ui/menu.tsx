import type { ReactNode } from 'react';

import type { Glyph } from './icon';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import type { PressHandler } from './touchable';

export interface MenuItem {
  title: string;
  detail?: string;
  icon?: Glyph;
  destructive?: boolean;
  onPress: PressHandler;
}

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
}

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ title, items, onClose }: MenuProps): ReactNode {
  const choose = (item: MenuItem): unknown => {
    onClose();
    return item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack>
        {items.map((item, index) => (
          <ListRow key={index} {...item} trailing={null} onPress={() => choose(item)} />
        ))}
      </Stack>
    </Sheet>
  );
}

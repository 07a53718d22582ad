import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import type { Draft } from '@/domain/review/draft';
import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Menu, type MenuItem } from '@/ui/menu';
import { useDialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';
import { useTakePhoto } from './use-take-photo';

interface QueueActionsProps {
  draft: Draft;
  /** What the step adds to the menu. */
  extra?: readonly MenuItem[];
}

/** For the title bar of each step: the draft's place in the batch, and what else can be done with it. */
export const QueueActions = observer(function QueueActions({
  draft,
  extra = [],
}: QueueActionsProps): ReactNode {
  const { queue } = useApp();
  const text = useText(captureText);
  const dialog = useDialog();
  const retake = useTakePhoto(draft.id);
  const [isOpen, setOpen] = useState(false);

  const discarding = (title: string, drafts: readonly Draft[]): MenuItem => ({
    title,
    icon: Trash,
    destructive: true,
    async onPress() {
      if (await dialog.confirm({ ...text.confirmDiscard(drafts.length), destructive: true }))
        await queue.discard(drafts.map(({ id }) => id));
    },
  });
  const { drafts, batchSize } = queue;
  const items = [
    ...extra,
    { title: text.retake, icon: Camera, onPress: retake },
    { ...text.skip, icon: SkipForward, onPress: () => queue.goTo(draft.position + 1) },
    discarding(text.discard, [draft]),
    ...(drafts.length > 1 ? [discarding(text.discardAll(drafts.length), drafts)] : []),
  ];

  return (
    <>
      {batchSize > 1 && <Badge label={text.placeInBatch(draft.position, batchSize)} />}
      <IconButton label={text.more} icon={Ellipsis} onPress={() => setOpen(true)} />
      {isOpen && <Menu title={text.more} items={items} onClose={() => setOpen(false)} />}
    </>
  );
});

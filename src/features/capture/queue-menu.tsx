import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Page } from '@/domain/model/page';
import type { Draft } from '@/domain/review/draft';
import { continuationOf, paperBefore } from '@/domain/review/later-pages';
import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Menu, type MenuItem } from '@/ui/menu';
import { useDialog } from '@/ui/use-dialog';

import { usePaperName } from '../review/use-paper-name';
import { useApp } from '../shell/use-app';
import { useTakePhoto } from './use-take-photo';

interface QueueMenuProps {
  draft: Draft;
  page: Page;
  onClose(): void;
}

/** What can be done with a draft besides saving it. */
export const QueueMenu = observer(function QueueMenu({ draft, page, onClose }: QueueMenuProps): ReactNode {
  const { queue, ledger } = useApp();
  const text = useText(captureText);
  const { laterPage } = useText(reviewText);
  const dialog = useDialog();
  const nameOf = usePaperName();
  const retake = useTakePhoto(draft.id);

  const discarding = (title: string, drafts: readonly Draft[]): MenuItem => ({
    title,
    icon: Trash,
    destructive: true,
    async onPress() {
      if (await dialog.confirm({ ...text.confirmDiscard(drafts.length), destructive: true }))
        await queue.discard(drafts.map(({ id }) => id));
    },
  });
  const items = [
    { title: text.retake, icon: Camera, onPress: retake },
    { ...text.skip, icon: SkipForward, onPress: () => queue.goTo(draft.position + 1) },
    discarding(text.discard, [draft]),
  ];
  if (queue.drafts.length > 1) items.push(discarding(text.discardAll(queue.drafts.length), queue.drafts));

  const before = paperBefore(ledger.current, draft);
  if (before && draft.isCropped && continuationOf(draft, before, page.reading) === 'ownPaper') {
    const onPress = (): void => queue.edit(draft.id, { isLaterPage: true });
    items.unshift({ title: laterPage.yes, detail: nameOf(before), icon: Files, onPress });
  }
  return <Menu title={text.more} items={items} onClose={onClose} />;
});

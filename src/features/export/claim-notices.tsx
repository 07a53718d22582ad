import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import type { ExportStore } from '@/stores/export-store';
import { Choices } from '@/ui/choices';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { useSetbacks } from './use-setbacks';

type Props = { store: ExportStore };

export const LostImagesNotice = observer(function LostImagesNotice({ store }: Props): ReactNode {
  const { title, message } = useSetbacks(store).imagesLost();
  return (
    store.withoutImage.length > 0 && <Notice tone="warning" icon={ImageOff} title={title} message={message} />
  );
});

export const LackingPapersNotice = observer(function LackingPapersNotice({ store }: Props): ReactNode {
  const text = useText(exportText);
  const lacking = store.chosen.filter(({ missingPapers }) => missingPapers.length > 0);
  return lacking.length > 0 && <Notice tone="warning" {...text.lackPapers(lacking.length)} />;
});

export const SplitNotice = observer(function SplitNotice({ store }: Props): ReactNode {
  const text = useText(exportText);
  const { title, message, action } = useSetbacks(store).tooLarge();
  if (store.forecast.mayFit) return null;
  const choices = [
    { value: true, label: action },
    { value: false, label: text.keepWhole },
  ];
  return (
    <Notice tone="warning" title={title} message={message}>
      {store.split.length > 1 && (
        <Stack grow>
          <Choices
            label={title}
            choices={choices}
            value={store.maySplit}
            onChange={(value) => store.allowSplit(value)}
          />
        </Stack>
      )}
    </Notice>
  );
});

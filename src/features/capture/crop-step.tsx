import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { prepareImage } from '@/jobs/scan';
import { withUri } from '@/platform/files/with-uri';
import { Button } from '@/ui/button';

import { PageViewer } from '../page/page-viewer';
import { useApp } from '../shell/use-app';
import { CropLayout } from './crop-layout';
import type { StepProps } from './step-props';
import { usePick } from './use-pick';

/** Shows the photo whole. Most need no crop, so the phone's own cropper opens only when asked for. */
export function CropStep({ draft, actions, page: { originalPath, width, height } }: StepProps): ReactNode {
  const { queue, platform } = useApp();
  const text = useText(captureText).crop;
  const { cancel } = useText(common);
  const pick = usePick();

  const crop = async (): Promise<void> => {
    const texts = { title: text.title, confirm: text.use, cancel };
    const resume = queue.reader.pause();
    try {
      const cropped = await withUri(platform.files, originalPath, (uri) =>
        pick(async () => platform.picker.phone?.crop({ uri, width, height }, texts)),
      );
      if (!cropped) return;
      const image = await prepareImage(platform, cropped.uri).finally(cropped.release);
      await queue.replaceImage(draft.id, image, { isCropped: true });
    } finally {
      resume();
    }
  };

  return (
    <CropLayout
      draft={draft}
      actions={actions}
      tool={<Button grow kind="secondary" icon={Crop} label={text.open} onPress={crop} />}
    >
      <PageViewer image={{ path: originalPath, width, height }} label={text.photo} />
    </CropLayout>
  );
}

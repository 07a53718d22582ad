import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import type { Page } from '@/domain/model/page';
import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';
import { useTakePhoto } from './use-take-photo';

/** Says why a draft's fields are empty or unsure, where the photo is the reason. */
export function LegibilityNotice({ page }: { page: Page }): ReactNode {
  const { reader } = useApp().queue;
  const text = useText(reviewText);
  const { retake } = useText(captureText);
  const takePhoto = useTakePhoto(page.id);
  const legibility = page.reading?.legibility ?? 'unread';
  if (legibility === 'legible') return null;

  return (
    <Notice tone="warning" {...text.legibility[legibility]}>
      {reader.canRead(page) && <Button small label={text.readAgain} onPress={() => reader.tryAgain(page)} />}
      <Button small kind="secondary" icon={Camera} label={retake} onPress={takePhoto} />
    </Notice>
  );
}

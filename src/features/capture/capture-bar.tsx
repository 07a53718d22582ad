import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { ImportButton } from './import-button';
import { useTakePhoto } from './use-take-photo';

/** The two ways in which a paper enters the app. */
export function CaptureBar(): ReactNode {
  const takePhoto = useTakePhoto();
  return (
    <Row wrap>
      <ImportButton />
      <Button grow icon={Camera} label={useText(captureText).capture} onPress={takePhoto} />
    </Row>
  );
}

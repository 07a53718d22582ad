import 'react-image-crop/dist/ReactCrop.css';
import './crop-frame.css';

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { ReactCrop, type PercentCrop } from 'react-image-crop';
import { StyleSheet, View } from 'react-native';

import { toFractions, type Size, type Turn } from '@/domain/geometry';
import { turnSize } from '@/domain/orientation';
import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { prepareImage } from '@/jobs/scan';
import { withUri } from '@/platform/files/with-uri';
import type { Jpeg } from '@/platform/images/types';
import { Button } from '@/ui/button';
import { onPaper } from '@/ui/theme';

import { PageFrame } from '../page/page-frame';
import { StoredImage } from '../page/stored-image';
import { useApp } from '../shell/use-app';
import { CropLayout } from './crop-layout';
import type { StepProps } from './step-props';

const WHOLE: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };
/** In percent. Anything smaller is a tap beside the frame, which would otherwise start a new one. */
const SMALLEST_SIDE = 5;

export function CropStep({ draft, actions, page }: StepProps): ReactNode {
  const { queue, platform } = useApp();
  const text = useText(captureText).crop;
  const [turn, setTurn] = useState<Turn>(0);
  const [crop, setCrop] = useState(WHOLE);
  const isEdited = turn !== 0 || Math.min(crop.width, crop.height) < 99.5;
  useEffect(() => (isEdited ? queue.reader.pause() : undefined), [isEdited, queue]);

  const rotate = (): void => {
    setTurn(((turn + 90) % 360) as Turn);
    setCrop({ ...crop, ...turnSize(crop, 90), x: 100 - crop.y - crop.height, y: crop.x });
  };
  const render = (): Promise<Jpeg> =>
    withUri(platform.files, page.originalPath, (uri) =>
      prepareImage(platform, uri, { turn, crop: toFractions(crop, WHOLE) }),
    );

  return (
    <CropLayout
      draft={draft}
      actions={actions}
      tool={<Button grow kind="secondary" icon={RotateCw} label={text.rotate} onPress={rotate} />}
      render={isEdited ? render : undefined}
    >
      <PageFrame image={turnSize(page, turn)}>
        {({ fitted }) => (
          <View style={styles.centred}>
            <ReactCrop
              className="crop-frame"
              style={{ '--accent': onPaper.accent } as CSSProperties}
              crop={crop}
              ariaLabels={text.handles}
              onChange={(_, percent) => setCrop(percent)}
              onComplete={(_, { width, height }) => Math.min(width, height) < SMALLEST_SIDE && setCrop(WHOLE)}
            >
              <TurnedImage path={page.originalPath} label={text.photo} turn={turn} fitted={fitted} />
            </ReactCrop>
          </View>
        )}
      </PageFrame>
    </CropLayout>
  );
}

/** Leaves room around the image for the frame's handles. */
const SHOWN = 0.88;

function TurnedImage({
  turn,
  fitted,
  ...image
}: {
  path: string;
  label: string;
  turn: Turn;
  fitted: Size;
}): ReactNode {
  const size = { width: fitted.width * SHOWN, height: fitted.height * SHOWN };
  return (
    <View style={size}>
      <View style={styles.centred}>
        <View style={[turnSize(size, turn), { transform: [{ rotate: `${turn}deg` }] }]}>
          <StoredImage {...image} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Rect } from '@/domain/geometry';
import type { MaskStroke, Page } from '@/domain/model/page';
import { useText } from '@/i18n/language';
import { maskText } from '@/i18n/mask';
import { terms } from '@/i18n/terms';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { radius, space, useColors } from '@/ui/theme';

import { IdOutlines, Outlines } from '../page/outlines';
import { PageLayer, ZoomedPage, type Fit } from '../page/page-frame';
import { StoredImage } from '../page/stored-image';
import { useZoom } from '../page/use-zoom';
import { useApp } from '../shell/use-app';
import { PaintPreview } from './paint-preview';
import { useBrush } from './use-brush';

const ZOOM_STEP = 2;

interface MaskCanvasProps extends Fit {
  page: Page;
  exposed: readonly Rect[];
  focus: Rect | null;
  brushSize: SharedValue<number>;
  onStroke(stroke: MaskStroke): void;
}

/** The original image, the paint over it, and over both the outlines of what is still in sight. */
export function MaskCanvas({
  page,
  exposed,
  focus,
  brushSize,
  onStroke,
  ...fit
}: MaskCanvasProps): ReactNode {
  const skia = use(useApp().platform.skia.load());
  const text = useText(maskText);
  const words = useText(terms);
  const { frame, fitted } = fit;
  const zoom = useZoom(frame, fitted, 2);
  const brush = useBrush({ zoom, fitted, size: brushSize, onStroke });
  const { show, scaleBy, view } = zoom;
  useEffect(() => show(focus), [show, focus]);

  const centre = { x: frame.width / 2, y: frame.height / 2 };
  const zoomIn = (): void => {
    if (exposed[0] && view.get().scale === 1) show(exposed[0]);
    else scaleBy(ZOOM_STEP, centre);
  };

  return (
    <>
      <PageLayer zoom={zoom} fitted={fitted}>
        <StoredImage path={page.originalPath} label={text.page} />
      </PageLayer>
      <PaintPreview {...fit} skia={skia} image={page} zoom={zoom} strokes={page.strokes} brush={brush} />
      <ZoomedPage zoom={zoom} fitted={fitted} gesture={brush.gesture}>
        {focus && <Outlines rects={[focus]} look="focus" size={fitted} />}
        <IdOutlines regions={exposed} label={words.maskState.exposed} size={fitted} />
      </ZoomedPage>
      <Row gap="none" style={[styles.zoom, { backgroundColor: useColors().surface }]}>
        <IconButton label={text.zoomOut} icon={ZoomOut} onPress={() => scaleBy(1 / ZOOM_STEP, centre)} />
        <IconButton label={text.zoomIn} icon={ZoomIn} onPress={zoomIn} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm, borderRadius: radius.control },
});

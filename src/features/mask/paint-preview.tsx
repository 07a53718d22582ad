import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Size } from '@/domain/geometry';
import { strokePath } from '@/domain/masking/strokes';
import type { MaskStroke } from '@/domain/model/page';
import { drawStrokes } from '@/jobs/burn-strokes';
import type { SkiaModule } from '@/platform/skia/types';
import { onPaper } from '@/ui/theme';

import type { Fit } from '../page/page-frame';
import type { Zoom } from '../page/use-zoom';
import { NO_STROKE, type Brush } from './use-brush';

interface PaintPreviewProps extends Fit {
  skia: SkiaModule;
  image: Size;
  zoom: Zoom;
  strokes: readonly MaskStroke[];
  brush: Brush;
}

/** The paint over a zoomed page. The stroke under the finger has a canvas of its own, so only it is redrawn. */
export function PaintPreview(props: PaintPreviewProps): ReactNode {
  const { skia, frame, fitted, strokes } = props;
  const { Canvas, Group, Path } = skia;
  const { width, height } = props.image;
  const { stroke, isDown } = props.brush;
  const { view } = props.zoom;

  // A finished stroke stays on its own canvas until it is among the others, or it would blink.
  useEffect(() => {
    if (!isDown.get()) stroke.set(NO_STROKE);
  }, [isDown, stroke, strokes]);

  const path = useDerivedValue(() => strokePath(stroke.get().points, { width, height }));
  const strokeWidth = useDerivedValue(() => stroke.get().width * width);
  const transform = useDerivedValue(() => {
    const { scale, x, y } = view.get();
    return [
      { translateX: x + (frame.width - fitted.width * scale) / 2 },
      { translateY: y + (frame.height - fitted.height * scale) / 2 },
      { scale: (fitted.width * scale) / width },
    ];
  });

  const onPage = (drawing: ReactNode): ReactNode => (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform} clip={{ x: 0, y: 0, width, height }}>
        {drawing}
      </Group>
    </Canvas>
  );
  return (
    <>
      {onPage(
        strokes.map((finished, index) => (
          <FinishedStroke key={index} skia={skia} stroke={finished} width={width} height={height} />
        )),
      )}
      {onPage(
        <Path
          path={path}
          color={onPaper.paint}
          antiAlias={false}
          style="stroke"
          strokeWidth={strokeWidth}
          strokeCap="round"
          strokeJoin="round"
        />,
      )}
    </>
  );
}

interface FinishedStrokeProps extends Size {
  skia: SkiaModule;
  stroke: MaskStroke;
}

/** Records `stroke` once, so that adding a stroke does not rebuild the paths of all the others. */
const FinishedStroke = memo(function FinishedStroke({
  skia,
  stroke,
  width,
  height,
}: FinishedStrokeProps): ReactNode {
  const picture = useMemo(
    () => skia.createPicture((canvas) => drawStrokes(skia, canvas, [stroke], { width, height })),
    [skia, stroke, width, height],
  );
  return <skia.Picture picture={picture} />;
});

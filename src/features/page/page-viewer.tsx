import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Point, Rect, Size } from '@/domain/geometry';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';

import { IdOutlines, Outlines } from './outlines';
import { PageFrame, ZoomedPage, type Fit } from './page-frame';
import { StoredImage } from './stored-image';
import { useZoom } from './use-zoom';

interface PageViewerProps {
  image: Size & { path: string };
  label: string;
  textBoxes?: readonly Rect[];
  /** ID numbers that are still in sight. */
  exposed?: readonly Rect[];
  /** Highlighted, and zoomed in on whenever it changes. */
  focus?: Rect | null;
  /** Gets the place that was tapped, in fractions of the page. */
  onTap?(point: Point): void;
}

/** A stored image to pinch, pan and tap. It fills its parent. */
export function PageViewer(props: PageViewerProps): ReactNode {
  return <PageFrame image={props.image}>{(fit) => <FittedViewer {...props} {...fit} />}</PageFrame>;
}

function FittedViewer({
  image,
  label,
  textBoxes,
  exposed = [],
  focus = null,
  onTap,
  frame,
  fitted,
}: PageViewerProps & Fit): ReactNode {
  const words = useText(terms);
  const [loadedPath, setLoadedPath] = useState<string>();
  const zoom = useZoom(frame, fitted, 1);
  const { show, toPage } = zoom;
  useEffect(() => show(focus), [show, focus]);

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(8)
        .onEnd((event) => onTap?.(toPage(event))),
    [onTap, toPage],
  );

  return (
    <ZoomedPage zoom={zoom} fitted={fitted} gesture={tap}>
      <StoredImage path={image.path} label={label} onLoad={() => setLoadedPath(image.path)} />
      {loadedPath === image.path && textBoxes && <Outlines rects={textBoxes} look="text" size={fitted} />}
      {focus && <Outlines rects={[focus]} look="focus" size={fitted} />}
      <IdOutlines regions={exposed} label={words.maskState.exposed} size={fitted} />
    </ZoomedPage>
  );
}

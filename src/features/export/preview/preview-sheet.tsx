import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { clamp } from '@/domain/geometry';
import { A4_POINTS, layOutPage } from '@/domain/report/page-layout';
import type { PreviewPage } from '@/domain/report/preview';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { IconButton } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useNames } from '../../cases/use-names';
import { PageFrame, ZoomedPage, type Fit } from '../../page/page-frame';
import { useZoom } from '../../page/use-zoom';
import { CoverPage } from './cover-page';
import { DocumentPage } from './document-page';
import { PageStage } from './page-stage';

const SWIPE_DISTANCE = 50;

/** Pages through all that will be sent. */
export function PreviewSheet({
  pages,
  onClose,
}: {
  pages: readonly PreviewPage[];
  onClose(): void;
}): ReactNode {
  const text = useText(exportText).preview;
  const names = useNames();
  const [index, setIndex] = useState(0);
  const turn = (by: number): void => setIndex((from) => clamp(from + by, 0, pages.length - 1));
  const page = pages[index];
  if (!page) return null;

  const footer = (
    <Row>
      <IconButton label={text.previous} icon={ChevronLeft} disabled={index === 0} onPress={() => turn(-1)} />
      <Stack grow accessible aria-live="polite">
        <Text variant="label" align="center">
          {page.part ? `${text.file(page.part.number)} · ${page.stamp}` : page.stamp}
        </Text>
        <Text variant="caption" color="inkSoft" align="center" numberOfLines={1}>
          {'html' in page ? text.cover : names.ofDocument(page.document)}
        </Text>
      </Stack>
      <IconButton
        label={text.next}
        icon={ChevronRight}
        disabled={index === pages.length - 1}
        onPress={() => turn(1)}
      />
    </Row>
  );
  return (
    <Sheet title={text.title} onClose={onClose} footer={footer}>
      <PageStage share={0.66}>
        <PageFrame image={'html' in page ? A4_POINTS : layOutPage(page.image).page}>
          {(fit) => <TurnablePage key={index} page={page} onTurn={turn} {...fit} />}
        </PageFrame>
      </PageStage>
    </Sheet>
  );
}

function TurnablePage({
  page,
  frame,
  fitted,
  onTurn,
}: Fit & { page: PreviewPage; onTurn(by: number): void }): ReactNode {
  const zoom = useZoom(frame, fitted, 1);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, isComplete) => {
      // Once the page is enlarged, the finger moves it instead.
      const isWhole = zoom.view.get().scale === 1;
      if (isComplete && isWhole && Math.abs(translationX) > SWIPE_DISTANCE) onTurn(-Math.sign(translationX));
    });
  return (
    <ZoomedPage zoom={zoom} fitted={fitted} gesture={swipe}>
      {'html' in page ? <CoverPage html={page.html} /> : <DocumentPage {...page} />}
    </ZoomedPage>
  );
}

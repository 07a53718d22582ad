import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { Suspense, useMemo, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { exposedRegions, isLeftToTheEye } from '@/domain/masking/mask-state';
import { coverRegions } from '@/domain/masking/strokes';
import type { IdRegion, Page } from '@/domain/model/page';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { maskText } from '@/i18n/mask';
import { terms } from '@/i18n/terms';
import { Button, IconButton } from '@/ui/button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Spinner } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { Slider } from '@/ui/slider';
import { useDialog } from '@/ui/use-dialog';

import { PageFrame } from '../page/page-frame';
import { usePage } from '../page/use-page';
import { useApp } from '../shell/use-app';
import { MaskCanvas } from './mask-canvas';
import { MaskStatus } from './mask-status';
import { usePainting } from './use-painting';

/** In points on the screen. */
const BRUSH = { min: 6, max: 60, initial: 22 };

export const MaskScreen = observer(function MaskScreen(): ReactNode {
  const page = usePage(useLocalSearchParams<{ id: string }>().id);
  if (page === null) return <Redirect href="/" />;
  // A draft that is still being read gets its outlines, and may get an upright image, a moment later.
  return page ? <MaskEditor key={`${page.originalPath} ${!page.reading}`} saved={page} /> : <Spinner />;
});

function MaskEditor({ saved }: { saved: Page }): ReactNode {
  const { pages } = useApp();
  const text = useText(maskText);
  const { action } = useText(terms);
  const general = useText(common);
  const dialog = useDialog();
  const [painting, actions, canUndo] = usePainting(saved);
  const [focus, setFocus] = useState<IdRegion | null>(null);
  const brushSize = useSharedValue(BRUSH.initial);

  const page = useMemo(() => ({ ...saved, ...painting }), [saved, painting]);
  const exposed = useMemo(() => exposedRegions(page), [page]);
  const asksForLook = useMemo(() => isLeftToTheEye(page), [page]);
  const hasEdits = painting.strokes !== saved.strokes || painting.idRegions !== saved.idRegions;
  const canClear = page.strokes.length > 0 || page.idRegions.some((region) => region.dismissed);
  const leave = useLeaveGuard(hasEdits);

  const save = async (): Promise<void> => {
    await pages.update(page.id, {
      ...(hasEdits && painting),
      checkedByEye: asksForLook || saved.checkedByEye,
    });
    leave();
  };

  const footer = (
    <>
      <Row>
        <Icon glyph={Brush} color="inkSoft" />
        <Slider label={text.brush} {...BRUSH} onChange={(size) => brushSize.set(size)} />
        <IconButton label={general.undo} icon={Undo2} disabled={!canUndo} onPress={actions.undo} />
        <IconButton label={text.clear} icon={Eraser} disabled={!canClear} onPress={actions.clear} />
      </Row>
      <Row wrap>
        {saved.idRegions.length > 0 && (
          <Button
            grow
            label={action.coverAll}
            kind={exposed.length > 0 ? 'primary' : 'secondary'}
            disabled={exposed.length === 0}
            onPress={() => actions.paint(...coverRegions(exposed, page))}
          />
        )}
        <Button
          grow
          label={general.save}
          kind={exposed.length > 0 ? 'secondary' : 'primary'}
          onPress={save}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={text.title}
      scroll={false}
      actions={
        <IconButton
          label={text.howTo.title}
          icon={CircleQuestionMark}
          onPress={() => dialog.tell(text.howTo)}
        />
      }
      pinned={<MaskStatus {...{ page, exposed, asksForLook, actions }} onFocus={setFocus} />}
      footer={footer}
    >
      {/* On iOS a stroke to the right would otherwise go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PageFrame image={page}>
        {(fit) => (
          <Suspense fallback={<Spinner />}>
            <MaskCanvas {...fit} {...{ page, exposed, focus, brushSize }} onStroke={actions.paint} />
          </Suspense>
        )}
      </PageFrame>
    </Screen>
  );
}

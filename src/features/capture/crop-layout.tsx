import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import type { Jpeg } from '@/platform/images/types';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsSettled } from '@/ui/use-is-settled';

import { useApp } from '../shell/use-app';
import type { StepProps } from './step-props';

interface CropLayoutProps extends Omit<StepProps, 'page'> {
  /** The button beside the main one. */
  tool: ReactNode;
  /** Makes the image as the user has cropped it. Absent while they have changed nothing. */
  render?: () => Promise<Jpeg>;
  children: ReactNode;
}

/** The crop step around its image, which the phone and the browser each show in their own way. */
export const CropLayout = observer(function CropLayout({
  draft,
  actions,
  tool,
  render,
  children,
}: CropLayoutProps): ReactNode {
  const { queue } = useApp();
  const text = useText(captureText).crop;
  const isSettled = useIsSettled();
  const others = queue.remaining
    .filter(({ id, isCropped }) => !isCropped && id !== draft.id)
    .map(({ id }) => id);

  const accept = async (alsoIds: readonly string[]): Promise<void> => {
    if (!render) return queue.acceptUncropped([draft.id, ...alsoIds]);
    await queue.replaceImage(draft.id, await render(), { isCropped: true });
    await queue.acceptUncropped(alsoIds);
  };

  return (
    <Screen
      title={text.title}
      scroll={false}
      actions={actions}
      footer={
        <>
          {others.length > 0 && (
            <Button
              small
              kind="plain"
              label={text.skipRest(others.length + 1)}
              onPress={() => accept(others)}
            />
          )}
          <Row wrap>
            {tool}
            <Button grow label={text.use} disabled={!isSettled} onPress={() => accept([])} />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
});

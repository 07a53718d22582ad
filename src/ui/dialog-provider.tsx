import {
  Fragment,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { Button } from './button';
import { OverlayHost } from './overlay';
import { Sheet } from './sheet';
import { Text } from './text';
import { DialogContext, type Dialog, type Question } from './use-dialog';

interface OpenQuestion extends Question<unknown> {
  /** Takes the answer's place in `answers`, or nothing where there was none. */
  settle(index?: number): void;
}

interface DialogProviderProps extends PropsWithChildren {
  /** Goes around the screens and their sheets alike, as the lock has to. */
  frame?: ComponentType<PropsWithChildren>;
}

/** Hosts the app's sheets, and shows dialogs one at a time in the order in which they were asked for. */
export function DialogProvider({ frame: Frame = Fragment, children }: DialogProviderProps): ReactNode {
  const text = useText(common);
  const [[current], setQueue] = useState<OpenQuestion[]>([]);

  const dialog = useMemo((): Dialog => {
    const ask: Dialog['ask'] = (question) =>
      new Promise((resolve) => {
        const open: OpenQuestion = {
          ...question,
          settle: (index = -1) => {
            setQueue((queue) => queue.filter((each) => each !== open));
            resolve(question.answers[index]?.value ?? null);
          },
        };
        setQueue((queue) => [...queue, open]);
      });
    return {
      ask,
      confirm: async ({ action, destructive, ...question }) => {
        const yes = { label: action, value: true, kind: destructive ? 'danger' : 'primary' } as const;
        return (
          (await ask<boolean>({ ...question, answers: [yes, { label: text.cancel, value: false }] })) ?? false
        );
      },
      tell: async (notice) => {
        await ask({ ...notice, answers: [{ label: text.ok, value: true }] });
      },
    };
  }, [text]);

  return (
    <DialogContext value={dialog}>
      <Frame>
        <OverlayHost>
          {children}
          {current && <DialogSheet {...current} />}
        </OverlayHost>
      </Frame>
    </DialogContext>
  );
}

function DialogSheet({ title, message, answers, settle }: OpenQuestion): ReactNode {
  const buttons = answers.map(({ label, kind }, index) => (
    <Button
      key={index}
      label={label}
      kind={kind ?? (index === 0 ? 'primary' : 'secondary')}
      onPress={() => settle(index)}
    />
  ));
  return (
    <Sheet title={title} onClose={() => settle()} footer={buttons}>
      {message ? <Text color="inkSoft">{message}</Text> : null}
    </Sheet>
  );
}

import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { common } from '@/i18n/common';
import { dataText } from '@/i18n/data';
import { useText } from '@/i18n/language';
import { shellText } from '@/i18n/shell';
import { Button } from '@/ui/button';

import { RestoreScreen } from '../backup/restore-screen';
import { StartOverButton } from '../data/start-over-button';
import { useDeleteAll } from '../data/use-delete-all';
import type { StartProblem } from './launcher';
import { MessageScreen } from './message-screen';

/** Shown in place of the app. Nothing stored is changed until the user chooses a way out and confirms it. */
export function StartProblemScreen({ problem }: { problem: StartProblem }): ReactNode {
  const text = { ...useText(common), ...useText(dataText), ...useText(shellText) };
  const [isRestoring, setRestoring] = useState(false);
  const deleteAll = useDeleteAll();

  if (problem === 'openElsewhere') return <MessageScreen icon={AppWindow} {...text.problems[problem]} />;
  if (isRestoring) return <RestoreScreen onBack={() => setRestoring(false)} />;

  const restore = { label: text.restore, onPress: () => setRestoring(true) };
  const isPassing = problem === 'storageFull' || problem === 'unexpected';
  return (
    <MessageScreen icon={TriangleAlert} tone="warning" {...text.problems[problem]}>
      {isPassing ? (
        <>
          <Button label={text.tryAgain} onPress={() => reloadAppAsync()} />
          {problem === 'unexpected' && <Button kind="secondary" {...restore} />}
        </>
      ) : (
        <>
          <Button {...restore} />
          <StartOverButton />
          <Button kind="danger" label={text.deleteAll} onPress={deleteAll.run} />
          {deleteAll.sheet}
        </>
      )}
    </MessageScreen>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';

import { common } from '@/i18n/common';
import { deviceCheckText } from '@/i18n/device-check';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useApp } from '../shell/use-app';
import { checkDevice, STEPS, type StepResult } from './check-device';
import { StepRow } from './step-row';

export function DeviceCheckScreen(): ReactNode {
  const app = useApp();
  const text = useText(deviceCheckText);
  const { cancel } = useText(common);
  const [results, setResults] = useState<StepResult[]>([]);
  const [running, setRunning] = useState<AbortController | null>(null);
  useEffect(() => () => running?.abort(), [running]);

  const start = async (): Promise<void> => {
    const controller = new AbortController();
    setResults([]);
    setRunning(controller);
    const report = (result: StepResult): void => setResults((earlier) => [...earlier, result]);
    await checkDevice(app, controller.signal, report).finally(() => setRunning(null));
  };

  const failed = results.filter(({ outcome }) => outcome === 'failed').length;
  const verdict = failed ? (
    <Notice tone="danger" {...text.someFailed(failed)} />
  ) : (
    <Notice tone="accent" icon={CircleCheck} {...text.allPassed} />
  );
  // Without their keys the two would be one button, which is busy for as long as the check runs.
  const footer = running ? (
    <Button key="cancel" kind="secondary" label={cancel} onPress={() => running.abort()} />
  ) : (
    <Button key="start" label={text.start} onPress={start} />
  );
  return (
    <Screen title={text.title} footer={footer}>
      {results.length === STEPS.length ? verdict : <Text color="inkSoft">{text.about}</Text>}
      <Card role="list">
        {STEPS.map((step, index) => (
          <StepRow
            key={step}
            step={step}
            result={results[index]}
            isRunning={running !== null && index === results.length}
          />
        ))}
      </Card>
    </Screen>
  );
}

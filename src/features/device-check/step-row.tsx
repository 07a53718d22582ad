import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { deviceCheckText } from '@/i18n/device-check';
import { useText } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import type { Step, StepResult } from './check-device';

const MARKS = {
  waiting: { glyph: CircleDashed, color: 'outline' },
  passed: { glyph: CircleCheck, color: 'accent' },
  failed: { glyph: CircleX, color: 'danger' },
  skipped: { glyph: CircleMinus, color: 'inkSoft' },
} as const;

export function StepRow({
  step,
  result,
  isRunning,
}: {
  step: Step;
  result?: StepResult;
  isRunning: boolean;
}): ReactNode {
  const text = useText(deviceCheckText);
  const colors = useColors();
  const mark = MARKS[result?.outcome ?? 'waiting'];
  return (
    <Row role="listitem" accessible gap="md">
      <Icon {...mark} />
      <Stack grow>
        <Text variant="strong">{text.steps[step]}</Text>
        <Text variant="caption" color="inkSoft">
          {result ? text.outcomes[result.outcome]((result.milliseconds / 1000).toFixed(2)) : text.notRun}
        </Text>
        {result?.error ? (
          <Text selectable variant="caption" color="danger">
            {result.error}
          </Text>
        ) : null}
      </Stack>
      {isRunning && <ActivityIndicator aria-label={text.steps[step]} color={colors.accent} />}
    </Row>
  );
}

import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Duplicate } from '@/domain/review/duplicates';
import type { PaperSoFar } from '@/domain/review/typed-fields';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { Touchable, type PressHandler } from '@/ui/touchable';

import { Thumbnail } from '../page/thumbnail';
import { useApp } from '../shell/use-app';

interface DuplicateNoticeProps {
  paper: PaperSoFar;
  duplicate: Duplicate;
  canDiscard: boolean;
  onDiscard: PressHandler;
}

/** The paper in Review beside the saved one that it may repeat, which a tap opens. */
export function DuplicateNotice({
  paper,
  duplicate: { of: earlier, kind },
  canDiscard,
  onDiscard,
}: DuplicateNoticeProps): ReactNode {
  const text = useText(reviewText).duplicate;
  const isSubmitted = useApp().ledger.current.cases.get(earlier.caseId)?.submitted;
  return (
    <Notice
      tone="warning"
      icon={Copy}
      title={text.title}
      message={isSubmitted ? `${text[kind]} ${text.submitted}` : text[kind]}
    >
      <Row gap="md" style={styles.pair}>
        <Stack grow>
          <Side title={text.thisOne} paper={paper} />
        </Stack>
        <Touchable style={styles.earlier} onPress={() => router.navigate(`/document/${earlier.id}`)}>
          <Side title={`${text.earlier} ›`} paper={earlier} />
        </Touchable>
      </Row>
      <Button small label={text.discard} disabled={!canDiscard} onPress={onDiscard} />
    </Notice>
  );
}

function Side({ title, paper }: { title: string; paper: PaperSoFar }): ReactNode {
  const format = useText(formats);
  const day = paper.treatmentDate ?? paper.paymentDate;
  const facts = [
    paper.institutionName,
    day && format.date(day),
    paper.patientPaid && format.won(paper.patientPaid),
  ];
  return (
    <Stack gap="xs">
      <Text variant="label">{title}</Text>
      <Thumbnail id={paper.id} width={72} />
      <Text variant="caption" color="inkSoft">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { width: '100%', alignItems: 'flex-start' },
  earlier: { flex: 1 },
});

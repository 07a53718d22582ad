import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '@/domain/collections';
import { forecastSize } from '@/domain/report/file-size';
import { previewOf } from '@/domain/report/preview';
import { coverWords } from '@/i18n/cover';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import type { ExportStore } from '@/stores/export-store';
import { Amount } from '@/ui/amount-line';
import { Icon } from '@/ui/icon';
import { Card, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MIN_TARGET, radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { CoverPage } from './preview/cover-page';
import { PreviewSheet } from './preview/preview-sheet';

/** How much the PDF claims, how large it is, and the top of its cover, which opens the preview. */
export const ClaimCard = observer(function ClaimCard({ store }: { store: ExportStore }): ReactNode {
  const text = useText(exportText);
  const { caseCount } = useText(terms);
  const words = useText(coverWords);
  const { line, fill } = useColors();
  const [isPreviewOpen, setPreviewOpen] = useState(false);
  const { claim, chosen, parts, limit, exactBytes } = store;
  const pages = useMemo(() => previewOf(parts, words), [parts, words]);
  const [first] = pages;

  const describe = (): string => {
    if (chosen.length === 0) return text.noneChosen;
    if (claim.cases.length < chosen.length) return text.weighing;
    const size = exactBytes
      ? text.size(exactBytes)
      : text.about(text.size(sumBy(parts, (part) => forecastSize(part, limit).bytes)));
    const files = parts.length > 1 && text.fileCount(parts.length);
    return [caseCount(chosen.length), text.pageCount(pages.length), size, files].filter(Boolean).join(' · ');
  };

  return (
    <Card style={styles.card}>
      <Stack accessible aria-live="polite">
        <Text variant="label" color="inkSoft">
          {text.total}
        </Text>
        <Amount variant="figure" won={sumBy(claim.cases, (each) => each.figures.claim)} />
        <Text color="inkSoft">{describe()}</Text>
      </Stack>
      <Touchable aria-label={text.preview.open} disabled={!first} onPress={() => setPreviewOpen(true)}>
        <View aria-hidden style={[styles.cover, { borderColor: line, backgroundColor: fill }]}>
          {first && 'html' in first && <CoverPage html={first.html} />}
        </View>
        <Row gap="xs" style={styles.link}>
          <Text variant="label" color="accent">
            {text.preview.open}
          </Text>
          <Icon glyph={ChevronRight} color="accent" size={16} />
        </Row>
      </Touchable>
      {isPreviewOpen && <PreviewSheet pages={pages} onClose={() => setPreviewOpen(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  cover: { aspectRatio: 16 / 9, borderWidth: 1, borderRadius: radius.badge, overflow: 'hidden' },
  link: { minHeight: MIN_TARGET, justifyContent: 'center' },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { serviceDateOf } from '@/domain/model/document';
import type { ClaimPage } from '@/domain/report/claim';
import { common } from '@/i18n/common';
import { exportWarningText } from '@/i18n/export-warning';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Heading, Text } from '@/ui/text';
import { Touchable, type PressHandler } from '@/ui/touchable';

import { useNames } from '../cases/use-names';
import { MaskBadge } from '../page/mask-badge';
import { Thumbnail } from '../page/thumbnail';

interface ExposedSheetProps {
  exposed: readonly ClaimPage[];
  /** Listed too, since "Export anyway" sends them unseen. */
  unchecked: readonly ClaimPage[];
  onCoverAll: PressHandler;
  onExportAnyway: PressHandler;
  onMask(id: string): void;
  onClose(): void;
}

/** The warning before ID numbers would go into a PDF. */
export function ExposedSheet({
  exposed,
  unchecked,
  onCoverAll,
  onExportAnyway,
  onMask,
  onClose,
}: ExposedSheetProps): ReactNode {
  const text = useText(exportWarningText);
  const { action } = useText(terms);
  const { cancel } = useText(common);
  const rowOf = ({ document }: ClaimPage): ReactNode => (
    <PageRow key={document.id} document={document} onMask={onMask} />
  );
  const footer = (
    <>
      <Button label={action.coverAll} onPress={onCoverAll} />
      <Button small kind="danger" label={text.exportAnyway} onPress={onExportAnyway} />
      {/* Last, where the second touch of a double tap on "Generate PDF" lands. */}
      <Button kind="plain" label={cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={text.exposed(exposed.length)} onClose={onClose} footer={footer}>
      <Text color="inkSoft">{text.whyCover}</Text>
      {exposed.map(rowOf)}
      {unchecked.length > 0 && (
        <Heading variant="label" aria-level={3}>
          {text.alsoUnchecked}
        </Heading>
      )}
      {unchecked.map(rowOf)}
    </Sheet>
  );
}

function PageRow({
  document,
  onMask,
}: Pick<ClaimPage, 'document'> & Pick<ExposedSheetProps, 'onMask'>): ReactNode {
  const { action } = useText(terms);
  const names = useNames();
  return (
    <Touchable accessibilityHint={action.mask} onPress={() => onMask(document.id)}>
      <Row gap="md">
        <Thumbnail id={document.id} width={60} />
        <Stack grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {names.ofDocument(document)}
          </Text>
          <Row wrap gap="xs">
            <Text variant="caption" color="inkSoft">
              {names.day(serviceDateOf(document))}
            </Text>
            <MaskBadge id={document.id} type={document.type} />
          </Row>
        </Stack>
        <Icon glyph={ChevronRight} color="outline" size={20} />
      </Row>
    </Touchable>
  );
}

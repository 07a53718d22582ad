import Split from 'lucide-react-native/icons/split';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { withoutPart } from '@/domain/model/parts';
import { restOf } from '@/domain/review/typed-fields';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Amount, AmountLine } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { Card, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { PartSheet } from './part-sheet';
import type { DocumentForm } from './use-document-form';
import { usePartName } from './use-part-name';

/** The parts that are split off the amount. A tap edits one, and Undo puts it back with the rest. */
export function PartsField({ form: { paper, setParts } }: { form: DocumentForm }): ReactNode {
  const text = useText(reviewText).parts;
  const { undo } = useText(common);
  const nameOf = usePartName();
  const [editedIndex, setEditedIndex] = useState(-1);
  const edited = paper.parts[editedIndex];

  return (
    <Card gap="sm" role="group" aria-label={text.title}>
      <Text variant="label" color="inkSoft">
        {text.title}
      </Text>
      {paper.parts.map((part, index) => (
        <Row key={index}>
          <Touchable style={styles.part} onPress={() => setEditedIndex(index)}>
            <Amount won={part.amount} />
            <Text variant="caption" color="inkSoft">
              {nameOf(part)}
            </Text>
          </Touchable>
          <Button
            small
            kind="secondary"
            label={undo}
            aria-label={text.undo(nameOf(part))}
            onPress={() => setParts(withoutPart(paper.parts, part))}
          />
        </Row>
      ))}
      <Divider />
      <AmountLine label={text.rest} won={restOf(paper)} />
      {edited && (
        <PartSheet
          part={edited}
          left={restOf(paper) + edited.amount}
          onDone={(part) => setParts(paper.parts.map((each) => (each === edited ? part : each)))}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </Card>
  );
}

export function AddPartButton({ form: { paper, setParts } }: { form: DocumentForm }): ReactNode {
  const text = useText(reviewText).parts;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small kind="secondary" icon={Split} label={text.add} onPress={() => setOpen(true)} />
      {isOpen && (
        <PartSheet
          left={restOf(paper)}
          onDone={(part) => setParts([...paper.parts, part])}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });

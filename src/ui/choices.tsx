import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from './button';
import { Row } from './layout';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

interface ChoicesProps<Value> {
  /** Read out by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
}

/** One of a few values, all in view. */
export function Choices<Value>({ label, choices, value, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ flexShrink: 1 }}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Button
            key={String(choice.value)}
            small
            role="radio"
            aria-checked={isChosen}
            label={choice.label}
            kind={isChosen ? 'tinted' : 'secondary'}
            icon={isChosen ? Check : undefined}
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </Row>
  );
}

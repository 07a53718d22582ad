import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Choice } from './choices';
import { Icon } from './icon';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text, type TextProps } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface SelectProps<Value> extends Pick<TextProps, 'variant'> {
  label: string;
  choices: readonly Choice<Value>[];
  /** A second line for each choice in the sheet. */
  detailOf?(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** One of several values, with only the chosen one in view. A tap lists them all in a sheet. */
export function Select<Value>({
  label,
  choices,
  detailOf,
  value,
  onChange,
  variant = 'label',
}: SelectProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const choose = (choice: Choice<Value>): void => {
    setOpen(false);
    onChange(choice.value);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen?.label ?? ''}`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Text variant={variant} numberOfLines={1}>
          {chosen?.label}
        </Text>
        <Icon glyph={ChevronDown} color="inkSoft" size={18} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Stack>
            {choices.map((choice) => (
              <ListRow
                key={String(choice.value)}
                title={choice.label}
                detail={detailOf?.(choice.value)}
                trailing={choice === chosen && <Icon glyph={Check} color="accent" />}
                onPress={() => choose(choice)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
  },
});

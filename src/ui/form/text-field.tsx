import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { groupDigits, parseWon, regroupWhileTyping } from '@/domain/typing/won';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { Text } from '../text';
import { space, typography, useColors } from '../theme';
import { Field, useFieldBox, type FieldProps } from './field';

type InputProps = Pick<
  TextInputProps,
  'autoFocus' | 'inputMode' | 'multiline' | 'onSubmitEditing' | 'placeholder' | 'readOnly' | 'secureTextEntry'
>;

type TextFieldProps<Form extends FieldValues> = FieldProps<Form, string> &
  InputProps & {
    /** Shown at the end of the box. */
    unit?: string;
    /** For the one figure that a screen is about. */
    large?: boolean;
  };

interface Tidying {
  whileTyping?(previous: string, typed: string): string;
  onLeaving?(typed: string): string;
}

export function TextField<Form extends FieldValues>(props: TextFieldProps<Form> & Tidying): ReactNode {
  const {
    control,
    name,
    label,
    hint,
    warning,
    below,
    onFocus,
    whileTyping,
    onLeaving,
    unit,
    large,
    ...input
  } = props;
  const {
    field: { ref, onChange, onBlur, value },
    fieldState,
  } = useController({ control, name });
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [unitWidth, setUnitWidth] = useState(0);
  const error = fieldState.error?.message;
  const box = useFieldBox({ error, warning, isFocused }) as TextStyle;

  return (
    <Field label={label} hint={hint} warning={warning} error={error} below={below}>
      <View style={styles.frame}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? warning ?? hint}
          value={value}
          onChangeText={(typed) => onChange(whileTyping?.(value, typed) ?? typed)}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            if (onLeaving) onChange(onLeaving(value));
            onBlur();
          }}
          // Keyboards and spelling services would otherwise learn, and may upload, what is typed.
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          placeholderTextColor={colors.inkSoft}
          style={[
            large && value ? typography.title : typography.body,
            box,
            large && styles.large,
            styles.input,
            input.multiline ? styles.multiline : styles.oneLine,
            { color: colors.ink, paddingRight: space.lg + unitWidth },
          ]}
          {...input}
        />
        {unit && (
          <Text
            color="inkSoft"
            style={styles.unit}
            onLayout={(event) => setUnitWidth(event.nativeEvent.layout.width)}
          >
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

function tidyAmount(typed: string): string {
  const won = parseWon(typed);
  return won === null || !Number.isSafeInteger(won) ? typed : groupDigits(won);
}

/** Shows an amount's commas. What it cannot understand stays as typed, for the form's rule to report. */
export function AmountField<Form extends FieldValues>(props: TextFieldProps<Form>): ReactNode {
  const { won } = useText(common).units;
  return (
    <TextField
      unit={won}
      inputMode="numeric"
      whileTyping={regroupWhileTyping}
      onLeaving={tidyAmount}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The border shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  large: { minHeight: 58 },
  frame: { justifyContent: 'center' },
  unit: { position: 'absolute', right: space.lg, paddingLeft: space.sm, pointerEvents: 'none' },
  // iOS puts all of a line's extra height above the text of an input.
  oneLine: { lineHeight: undefined },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});

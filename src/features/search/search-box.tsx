import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useText } from '@/i18n/language';
import { searchText } from '@/i18n/search';
import { IconButton } from '@/ui/button';
import { useFieldBox } from '@/ui/form/field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { space, typography, useColors } from '@/ui/theme';

export function SearchBox({ value, onChange }: { value: string; onChange(typed: string): void }): ReactNode {
  const text = useText(searchText);
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);

  return (
    <Row style={[useFieldBox({ isFocused }), styles.box]}>
      <Icon glyph={Search} color="inkSoft" size={20} />
      <TextInput
        role="searchbox"
        aria-label={text.title}
        placeholder={text.placeholder}
        placeholderTextColor={colors.inkSoft}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        style={[typography.body, styles.input, { color: colors.ink }]}
      />
      {value !== '' && (
        <IconButton
          label={text.clear}
          icon={CircleX}
          style={styles.clear}
          color="inkSoft"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, paddingHorizontal: space.md },
  clear: { marginRight: -space.sm },
  // The box's border shows the focus. With a line height, iOS would draw the text too low.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

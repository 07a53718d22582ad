import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { column, radius, space, useColors } from '@/ui/theme';

import { useApp } from './use-app';

const SHOWN_FOR_MS = 10_000;
/** Clears a screen's main button. */
const ABOVE_FOOTER = 86;

export const UndoBar = observer(function UndoBar(): ReactNode {
  const { ledger } = useApp();
  const text = useText(common);
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + ABOVE_FOOTER;
  const offer = ledger.undoOffer;

  useEffect(() => {
    if (!offer) return;
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timer = setTimeout(() => void ledger.dismissUndo(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [ledger, offer]);

  return (
    <View role="status" style={[column, styles.dock, { bottom }]}>
      {offer && (
        <Row spread style={[styles.bar, { backgroundColor: colors.ink }]}>
          <Text variant="label" color="ground">
            {offer.message}
          </Text>
          <Button small kind="secondary" label={text.undo} onPress={() => ledger.undo()} />
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { position: 'absolute', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  bar: { borderRadius: radius.card, padding: space.sm, paddingLeft: space.lg },
});

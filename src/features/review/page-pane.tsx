import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Point, Rect } from '@/domain/geometry';
import { exposedRegions } from '@/domain/masking/mask-state';
import type { Page } from '@/domain/model/page';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { IconButton } from '@/ui/button';
import { radius, space, useColors } from '@/ui/theme';

import { PageViewer } from '../page/page-viewer';

/** What the bars and one field need. The image shares the rest of the window with the other fields. */
const RESERVED_HEIGHT = 300;
const SHARE = { usual: 0.44, enlarged: 0.92 };
const LEAST_HEIGHT = 60;

interface PagePaneProps {
  page: Page;
  focus?: Rect | null;
  onTap?(point: Point): void;
}

/** The page above its fields, with its paint on. It gives way to the keyboard. */
export function PagePane({ page, focus, onTap }: PagePaneProps): ReactNode {
  const text = useText(reviewText);
  const colors = useColors();
  const [isEnlarged, setEnlarged] = useState(false);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const room = useWindowDimensions().height - keyboardHeight - RESERVED_HEIGHT;
  const share = isEnlarged && keyboardHeight === 0 ? SHARE.enlarged : SHARE.usual;
  const textBoxes = useMemo(() => page.reading?.boxes.map(({ where }) => where), [page.reading]);
  const exposed = useMemo(() => exposedRegions(page), [page]);

  const resize = (): void => {
    Keyboard.dismiss();
    setEnlarged(!isEnlarged);
  };
  return (
    <View style={[styles.pane, { height: Math.max(room * share, LEAST_HEIGHT) }]}>
      <PageViewer
        image={{ path: page.maskedPath ?? page.originalPath, width: page.width, height: page.height }}
        label={text.image}
        textBoxes={textBoxes}
        exposed={exposed}
        focus={focus}
        onTap={onTap}
      />
      <IconButton
        label={isEnlarged ? text.shrink : text.enlarge}
        icon={isEnlarged ? Minimize : Maximize}
        color="inkSoft"
        onPress={resize}
        style={[styles.resize, { backgroundColor: colors.fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { marginHorizontal: space.lg, marginBottom: space.sm, borderRadius: radius.card, overflow: 'hidden' },
  resize: { position: 'absolute', right: space.sm, bottom: space.sm },
});

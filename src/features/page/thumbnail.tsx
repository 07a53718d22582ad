import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '@/ui/theme';

import { StoredImage } from './stored-image';
import { usePage } from './use-page';

/** A page in small, with its paint on. */
export const Thumbnail = observer(function Thumbnail({
  id,
  width = 40,
}: {
  id: string;
  width?: number;
}): ReactNode {
  const page = usePage(id);
  const { fill, line } = useColors();
  return (
    <View style={[styles.paper, { width, backgroundColor: fill, borderColor: line }]}>
      {page && <StoredImage path={page.thumbnailPath} fit="cover" />}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    aspectRatio: 3 / 4,
    borderRadius: radius.badge,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});

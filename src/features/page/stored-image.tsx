import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { failures } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import { Icon } from '@/ui/icon';

import { useApp } from '../shell/use-app';

/** A stored file's URI: undefined while it opens, and null where the file is missing. */
export function useStoredUri(path: string): string | null | undefined {
  const { files } = useApp().platform;
  const [opened, setOpened] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isWanted = true;
    const opening = files.open(path).catch(() => null);
    void opening.then((file) => isWanted && setOpened({ path, uri: file?.uri ?? null }));
    return () => {
      isWanted = false;
      void opening.then((file) => file?.release());
    };
  }, [files, path]);

  return opened?.path === path ? opened.uri : undefined;
}

interface StoredImageProps {
  path: string;
  /** Empty where the text beside the image says what it is. */
  label?: string;
  fit?: 'contain' | 'cover';
  onLoad?(): void;
}

/** The only way that a receipt is shown. It fills its parent. */
export function StoredImage({ path, label = '', fit = 'contain', onLoad }: StoredImageProps): ReactNode {
  const uri = useStoredUri(path);
  const { fileMissing } = useText(failures);

  return (
    <View style={styles.frame}>
      {uri === null && (
        <View accessible role="img" aria-label={fileMissing.title}>
          <Icon glyph={ImageOff} color="danger" />
        </View>
      )}
      {uri && (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          contentFit={fit}
          onLoad={onLoad}
          // A cached copy would outlive the file, unmasked.
          cachePolicy="none"
          // Zooming in needs every pixel.
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

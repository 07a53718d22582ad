import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { fromBrowserFile } from '@/platform/picker/browser-file';
import { EmptyState } from '@/ui/empty-state';
import { useColors } from '@/ui/theme';
import { useAttempt } from '@/ui/use-attempt';

import { useAddFiles } from './use-add-files';

/** Imports files that are dropped anywhere on the window. */
export function FileDrop(): ReactNode {
  const text = useText(captureText);
  const colors = useColors();
  const attempt = useAttempt();
  const addFiles = useAddFiles();
  // A drag enters each element before it leaves the one before.
  const [depth, setDepth] = useState(0);

  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave the app to show the file.
    event.preventDefault();
    if (event.type === 'dragenter') setDepth((count) => count + 1);
    if (event.type === 'dragleave') setDepth((count) => Math.max(0, count - 1));
    if (event.type !== 'drop') return;
    setDepth(0);
    const files = Array.from(event.dataTransfer.files, fromBrowserFile);
    void attempt(() => addFiles(files));
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return (
    depth > 0 && (
      <View style={[styles.cover, { backgroundColor: colors.ground }]}>
        <EmptyState icon={FileUp} tone="accent" title={text.dropHere} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, pointerEvents: 'none' } });

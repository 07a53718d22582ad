import { fromByteArray, toByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Failure } from '@/domain/failure';

import type { Order, Result } from './bridge';
import { dataFile } from './data-files';
import type { Pdf } from './types';
import PdfWebView from './web-view';

const PIECE_BYTES = 2 ** 20;

/** A web view for each open file, whose memory goes with it. */
const views = observable.map<number, ComponentProps<typeof PdfWebView>>(undefined, { deep: false });
let lastKey = 0;

export const pdf: Pdf = {
  open(file) {
    const key = ++lastKey;
    let stop: (error: Error) => void;
    const stopped = new Promise<never>((_, reject) => (stop = reject));
    let receive: (result: Result) => void;
    const nextResult = () => Promise.race([stopped, new Promise<Result>((resolve) => (receive = resolve))]);
    let send: (order: Order) => void;

    const opened = nextResult();
    // Expo would reload the view, and a file that is too heavy would end it again.
    const onGone = (): void => stop(new Error('The system ended the web view'));
    runInAction(() =>
      views.set(key, {
        size: file.size,
        readPiece: async (offset) => fromByteArray(await file.read(offset, PIECE_BYTES)),
        readData: async (name) => new File((await dataFile(name).downloadAsync()).localUri ?? '').base64(),
        deliver: (result) =>
          new Promise((resolve) => {
            send = resolve;
            receive(result);
          }),
        dom: { onContentProcessDidTerminate: onGone, onRenderProcessGone: onGone },
      }),
    );

    return {
      async countPages() {
        const result = await opened;
        return 'pageCount' in result ? result.pageCount : fail(result);
      },
      async drawPage(number, encoding) {
        const drawn = nextResult();
        send({ number, ...encoding });
        const result = await drawn;
        if (!('jpeg' in result)) return fail(result);
        const { jpeg, ...size } = result;
        return { ...size, bytes: new Uint8Array(toByteArray(jpeg)) };
      },
      close() {
        runInAction(() => views.delete(key));
      },
    };
  },

  Host: observer(function PdfHost(): ReactNode {
    return Array.from(views, ([key, props]) => (
      <View key={key} aria-hidden style={styles.unseen}>
        <PdfWebView {...props} />
      </View>
    ));
  }),
};

function fail(result: Result): never {
  throw new Failure('failure' in result ? result.failure : 'pdfDamaged');
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

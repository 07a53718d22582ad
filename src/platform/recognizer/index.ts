import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import pLimit from 'p-limit';

import { Failure } from '@/domain/failure';
import { boxesOf, type TextBox } from '@/domain/recognition';

import { readAnyWayUp } from './any-way-up';
import type { Recognizer } from './types';

/** On Android each call opens a recognizer of its own. */
const oneAtATime = pLimit(1);

export const recognizer: Recognizer = {
  recognize: (uri, signal) => oneAtATime(readAnyWayUp, uri, (copy) => read(copy, signal)),
};

async function read(uri: string, signal?: AbortSignal): Promise<TextBox[]> {
  if (signal?.aborted) throw new Failure('cancelled');
  // The library downloads any URI with a web address in it, and on iOS never checks for the file.
  const isLocal = uri.startsWith('file://') && !/https?:\/\//.test(uri);
  if (!isLocal || !new File(uri).exists) throw new Failure('fileMissing');
  return boxesOf(await TextRecognition.recognize(uri, TextRecognitionScript.KOREAN));
}

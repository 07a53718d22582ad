import { Failure } from '@/domain/failure';

import { fromBrowserFile } from './browser-file';
import type { PickedFile, PickerFailure } from './types';

/** Small print needs every pixel. The browser gives the nearest size that the camera has. */
const VIDEO = { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } };

export async function openCamera(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ video: VIDEO });
  } catch (cause) {
    const isDenied = cause instanceof DOMException && cause.name === 'NotAllowedError';
    throw new Failure<PickerFailure>(isDenied ? 'cameraDenied' : 'cameraUnavailable', { cause });
  }
}

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** The frame on show, as a file that exists only in memory. */
export async function takeShot(video: HTMLVideoElement): Promise<PickedFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.98 });
  return fromBrowserFile(new File([jpeg], 'photo.jpg'));
}

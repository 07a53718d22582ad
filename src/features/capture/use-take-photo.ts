import { router } from 'expo-router';

import { prepareImage } from '@/jobs/scan';
import type { PickedFile } from '@/platform/picker/types';

import { useApp } from '../shell/use-app';
import { useAddFiles } from './use-add-files';
import { usePick } from './use-pick';

/** Takes a shot into the queue: as a new draft, or in place of the image of the draft `retakeId`. */
export function useKeepShot(retakeId?: string): (shot: PickedFile) => Promise<void> {
  const { queue, platform } = useApp();
  const addFiles = useAddFiles();
  return async (shot) => {
    if (!retakeId) return addFiles([shot]);
    const image = await prepareImage(platform, shot.uri).finally(shot.release);
    await queue.replaceImage(retakeId, image, { isCropped: false });
  };
}

/** Opens the phone's own camera, or in a browser the app's camera screen. */
export function useTakePhoto(retakeId?: string): () => Promise<void> {
  const { phone } = useApp().platform.picker;
  const pick = usePick();
  const keepShot = useKeepShot(retakeId);
  return async () => {
    if (!phone) return router.navigate({ pathname: '/camera', params: retakeId ? { retake: retakeId } : {} });
    const shot = await pick(phone.takePhoto);
    if (shot) await keepShot(shot);
  };
}

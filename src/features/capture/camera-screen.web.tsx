import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { isFailure } from '@/domain/failure';
import { captureText } from '@/i18n/capture';
import { common } from '@/i18n/common';
import { pickerFailures } from '@/i18n/import-failures';
import { useText } from '@/i18n/language';
import { closeCamera, openCamera, takeShot } from '@/platform/picker/browser-camera';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Spinner } from '@/ui/progress';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useDialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';
import { ImportButton } from './import-button';
import { useKeepShot } from './use-take-photo';

type Problem = 'cameraDenied' | 'cameraUnavailable';

export function CameraScreen(): ReactNode {
  const [problem, setProblem] = useState<Problem | null>(null);
  return problem ? (
    <NoCamera problem={problem} onRetry={() => setProblem(null)} />
  ) : (
    <LiveCamera onProblem={setProblem} />
  );
}

function LiveCamera({ onProblem }: { onProblem(problem: Problem): void }): ReactNode {
  const { recognizer } = useApp().platform;
  const { retake } = useLocalSearchParams<{ retake?: string }>();
  const text = useText(captureText);
  const keepShot = useKeepShot(retake);
  const video = useRef<HTMLVideoElement>(null);
  const [isLive, setLive] = useState(false);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        void recognizer.warmUp?.();
      },
      (error) => onProblem(isFailure(error, 'cameraDenied') ? 'cameraDenied' : 'cameraUnavailable'),
    );
    return () => void opening.then(closeCamera, () => {});
  }, [onProblem, recognizer]);

  const shoot = async (): Promise<void> => {
    if (!video.current) return;
    await keepShot(await takeShot(video.current));
    if (retake) goBack();
  };

  return (
    <Screen
      title={text.capture}
      scroll={false}
      footer={
        <>
          <Text variant="caption" color="inkSoft" align="center">
            {text.camera.hint}
          </Text>
          <Button icon={Camera} label={text.camera.shutter} disabled={!isLive} onPress={shoot} />
        </>
      }
    >
      <Stack grow role="img" aria-label={text.camera.view}>
        {!isLive && <Spinner />}
        <video
          ref={video}
          autoPlay
          muted
          playsInline
          onPlaying={() => setLive(true)}
          onEnded={() => onProblem('cameraUnavailable')}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      </Stack>
    </Screen>
  );
}

function NoCamera({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactNode {
  const text = useText(captureText);
  const { tryAgain } = useText(common);
  const explanations = useText(pickerFailures);
  const dialog = useDialog();
  const explainSettings = async (): Promise<void> => {
    if (await dialog.confirm({ ...text.camera.browserSettings, action: tryAgain })) onRetry();
  };

  return (
    <Screen
      title={text.capture}
      footer={
        <Row wrap>
          <ImportButton />
          {problem === 'cameraDenied' ? (
            <Button grow label={text.camera.openSettings} onPress={explainSettings} />
          ) : (
            <Button grow label={tryAgain} onPress={onRetry} />
          )}
        </Row>
      }
    >
      <EmptyState icon={CameraOff} {...explanations[problem]} />
    </Screen>
  );
}

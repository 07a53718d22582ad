import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** A phone uses the system's camera, so only a stray link leads here. */
export function CameraScreen(): ReactNode {
  return <Redirect href="/" />;
}

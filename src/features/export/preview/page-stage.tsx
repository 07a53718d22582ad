import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius } from '@/ui/theme';

/** Room for a page inside a sheet, as a share of the window's height. */
export function PageStage({ share, children }: { share: number; children: ReactNode }): ReactNode {
  const height = useWindowDimensions().height * share;
  return <View style={{ height, borderRadius: radius.badge, overflow: 'hidden' }}>{children}</View>;
}

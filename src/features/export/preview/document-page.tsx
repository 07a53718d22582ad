import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text } from 'react-native-svg';

import type { ClaimPage } from '@/domain/report/claim';
import { caseStamp, FOOTER, layOutPage } from '@/domain/report/page-layout';

import { useNames } from '../../cases/use-names';
import { StoredImage } from '../../page/stored-image';
import { ScaledSheet } from './scaled-sheet';

/** A document's page as the PDF will have it. */
export function DocumentPage({
  document,
  image,
  caseNumber,
  stamp,
}: ClaimPage & { stamp: string }): ReactNode {
  const { page, image: place } = layOutPage(image);
  const line = { y: page.height - FOOTER.baseline, fontSize: FOOTER.fontSize, fontFamily: 'sans-serif' };
  return (
    <ScaledSheet size={page}>
      <View style={{ left: place.x, top: place.y, width: place.width, height: place.height }}>
        <StoredImage path={image.path} label={useNames().ofDocument(document)} />
      </View>
      <Svg aria-hidden {...page} style={StyleSheet.absoluteFill}>
        <Text {...line} x={FOOTER.side}>
          {caseStamp(caseNumber)}
        </Text>
        <Text {...line} x={page.width / 2} textAnchor="middle">
          {stamp}
        </Text>
      </Svg>
    </ScaledSheet>
  );
}

import type { ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Spinner } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';

import { PagePane } from '../review/page-pane';
import { useApp } from '../shell/use-app';
import type { StepProps } from './step-props';

/** Stands in for Review until its page has been read. */
export function ReadingStep({ page, actions }: StepProps): ReactNode {
  const { reader } = useApp().queue;
  const text = useText(reviewText);
  return (
    <Screen title={text.title} actions={actions} pinned={<PagePane page={page} />}>
      <Card>
        <Spinner />
        <Heading align="center">{text.reading}</Heading>
        <Text variant="caption" color="inkSoft" align="center">
          {text.readingMessage}
        </Text>
        <Button small kind="plain" label={text.typeInstead} onPress={() => reader.giveUp(page)} />
      </Card>
    </Screen>
  );
}

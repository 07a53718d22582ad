import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { common } from '@/i18n/common';
import { documentFieldsText } from '@/i18n/document-fields';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { PressHandler } from '@/ui/touchable';

import type { DocumentForm } from './use-document-form';

interface ReviewFooterProps {
  form: DocumentForm;
  canSave?: boolean;
  onSave: PressHandler;
}

export function ReviewFooter({ form, canSave = true, onSave }: ReviewFooterProps): ReactNode {
  const text = useText(reviewText);
  const { action } = useText(terms);
  const { label } = useText(documentFieldsText);
  const { save } = useText(common);
  const { errors, isSubmitted } = useFormState({ control: form.control });
  // The field that stopped the save may be scrolled out of sight.
  const wrong = Object.entries(label).flatMap(([field, name]) =>
    isSubmitted && field in errors ? name : [],
  );

  return (
    <>
      {wrong.length > 0 && (
        <Text variant="caption" color="danger" align="center" numberOfLines={1}>
          {text.notSaved(wrong)}
        </Text>
      )}
      <Row wrap>
        <Button
          kind="secondary"
          label={action.mask}
          onPress={() => router.navigate(`/mask/${form.paper.id}`)}
        />
        <Button grow label={save} disabled={!canSave} onPress={onSave} />
      </Row>
    </>
  );
}

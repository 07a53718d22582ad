import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES, DOCUMENT_TYPES, INSTITUTION_KINDS } from '@/domain/model/document';
import type { PrintedField } from '@/domain/review/boxes';
import { consequencesOf } from '@/domain/review/consequences';
import { documentFieldsText } from '@/i18n/document-fields';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';
import { choicesOf } from '@/ui/choices';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { AmountField, TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';
import { FrozenFigures } from './frozen-figures';
import { AddPartButton, PartsField } from './parts-field';
import { PatientField } from './patient-field';
import { Suggestions } from './suggestions';
import type { DocumentForm } from './use-document-form';
import { useWarnings, type Warnings } from './use-warnings';

/** A warning on any other field may need scrolling to, so it is named at the top. */
const IN_SIGHT: (keyof Warnings)[] = ['personId', 'patientPaid'];

interface DocumentFieldsetProps {
  form: DocumentForm;
  /** The document's case is submitted, so its money is shown and cannot be changed. */
  isFrozen?: boolean;
}

/** Every field of a document, those that decide the claim first. */
export const DocumentFieldset = observer(function DocumentFieldset({
  form,
  isFrozen,
}: DocumentFieldsetProps): ReactNode {
  const { ledger, clock } = useApp();
  const text = useText(documentFieldsText);
  const review = useText(reviewText);
  const words = useText(terms);
  const format = useText(formats);
  const { control, paper } = form;
  const { repeats, startsSupplement, onEarlierReceipt } = consequencesOf(ledger.current, paper);
  const warnings = useWarnings(form, repeats);
  const flagged = (Object.keys(warnings) as (keyof Warnings)[]).filter((field) => warnings[field]);
  // Nothing can be saved without a patient. The field then stays where it is, under the finger.
  const [asksPatientFirst] = useState(paper.personId === null);
  const patient = <PatientField form={form} warning={warnings.personId} />;

  const chosen = <Name extends keyof Warnings>(name: Name) => ({
    control,
    name,
    label: text.label[name],
    warning: warnings[name],
    onFocus: () => form.focusOn(null),
  });
  const printed = <Name extends PrintedField>(name: Name) => ({
    ...chosen(name),
    below: <Suggestions form={form} field={name} />,
    onFocus: () => form.focusOn(name),
  });
  const placeholder = form.readings ? text.tapToFill : undefined;

  return (
    <>
      {flagged.some((field) => !IN_SIGHT.includes(field)) && (
        <Notice tone="warning" title={review.toCheck(flagged.map((field) => text.label[field]))} />
      )}
      {startsSupplement && <Notice {...review.supplement} />}
      {onEarlierReceipt > 0 && <Notice {...review.onEarlierReceipt(format.won(onEarlierReceipt))} />}
      {asksPatientFirst && patient}
      {isFrozen ? (
        <FrozenFigures paper={paper} />
      ) : (
        <AmountField
          {...printed('patientPaid')}
          large
          placeholder={placeholder}
          hint={paper.type === 'receipt' ? undefined : text.noAmountNeeded}
        />
      )}
      {!isFrozen && paper.parts.length > 0 && <PartsField form={form} />}
      <TextField {...printed('institutionName')} placeholder={placeholder} />
      <Row wrap gap="md" style={styles.dates}>
        <View style={styles.date}>
          <DateField {...printed('treatmentDate')} brief today={clock.today} near={paper.paymentDate} />
        </View>
        <View style={styles.date}>
          <DateField {...printed('paymentDate')} brief today={clock.today} near={paper.treatmentDate} />
        </View>
      </Row>
      {!asksPatientFirst && patient}
      <ChoiceField {...chosen('type')} choices={choicesOf(DOCUMENT_TYPES, words.documentType)} />
      <ChoiceField
        {...chosen('institutionKind')}
        choices={choicesOf(INSTITUTION_KINDS, words.institutionKind)}
      />
      {!isFrozen && (
        <>
          <ChoiceField
            control={control}
            name="category"
            label={text.label.category}
            hint={paper.parts.length > 0 ? text.categoryOfRest : undefined}
            choices={choicesOf(CATEGORIES, words.category)}
          />
          {paper.category === 'upgradedRoom' && (
            <TextField control={control} name="roomDays" label={text.label.roomDays} inputMode="numeric" />
          )}
          <AddPartButton form={form} />
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

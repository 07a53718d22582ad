import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { inSequence } from '@/domain/changes/change';
import { deletePerson, hasRecords, moveRecords } from '@/domain/changes/people';
import { peopleOf } from '@/domain/model/ledger';
import type { Person } from '@/domain/model/person';
import { failures } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import { peopleText } from '@/i18n/people';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useDialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';
import { PersonSheet } from './person-sheet';

export const PeopleScreen = observer(function PeopleScreen(): ReactNode {
  const { ledger } = useApp();
  const text = useText(peopleText);
  const { personInUse } = useText(failures);
  const dialog = useDialog();
  const [isAdding, setAdding] = useState(false);
  const [edited, setEdited] = useState<Person | null>(null);
  const people = peopleOf(ledger.current);

  const remove = async ({ id, label }: Person): Promise<void> => {
    const others = people.filter((each) => each.id !== id);
    const changes = [deletePerson(id)];
    if (others.length > 0 && hasRecords(ledger.current, id)) {
      const heirId = await dialog.ask({
        title: personInUse.title,
        message: text.moveFirst,
        answers: others.map((each) => ({
          label: text.moveTo(each.label),
          value: each.id,
          kind: 'secondary',
        })),
      });
      if (!heirId) return;
      changes.unshift(moveRecords(id, heirId));
    }
    await ledger.apply(inSequence(changes), { undoMessage: () => text.deleted(label) });
    setEdited(null);
  };

  return (
    <Screen
      title={text.title}
      footer={<Button label={text.add} icon={Plus} onPress={() => setAdding(true)} />}
    >
      <Text color="inkSoft">{text.about}</Text>
      <Card list>
        {people.map((person) => (
          <ListRow
            key={person.id}
            icon={UserRound}
            title={person.label}
            detail={person.sharePercent < 100 ? text.reimbursed(person.sharePercent) : undefined}
            onPress={() => setEdited(person)}
          />
        ))}
      </Card>
      {isAdding && <PersonSheet onClose={() => setAdding(false)} />}
      {edited && (
        <PersonSheet person={edited} onDelete={() => remove(edited)} onClose={() => setEdited(null)} />
      )}
    </Screen>
  );
});

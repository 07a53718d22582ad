import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CaseStatus } from '@/domain/cases/summary';
import { peopleOf } from '@/domain/model/ledger';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { searchText } from '@/i18n/search';
import { terms } from '@/i18n/terms';
import type { CaseSearch } from '@/stores/claims-store';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Heading } from '@/ui/text';
import { space } from '@/ui/theme';

import { CaseLinks } from '../cases/case-links';
import { YearSelector } from '../estimate/year-selector';
import { useApp } from '../shell/use-app';
import { SearchBox } from './search-box';
import { YearOverview } from './year-overview';

const STATUSES: CaseStatus[] = ['draft', 'ready', 'submitted'];

export const SearchScreen = observer(function SearchScreen(): ReactNode {
  const people = peopleOf(useApp().ledger.current);
  const text = useText(searchText);
  const words = useText(terms);
  const [typed, setTyped] = useState('');
  const [personId, setPersonId] = useState<string | null>(null);
  const [status, setStatus] = useState<CaseStatus | null>(null);
  const query = useDeferredValue(typed.trim());

  const controls = (
    <Stack gap="xs" style={styles.controls}>
      <SearchBox value={typed} onChange={setTyped} />
      <Row wrap style={styles.filters}>
        {people.length > 1 && (
          <Select
            label={text.person}
            choices={[
              { value: null, label: text.everyone },
              ...people.map(({ id, label }) => ({ value: id, label })),
            ]}
            value={personId}
            onChange={setPersonId}
          />
        )}
        <Select
          label={text.status}
          choices={[
            { value: null, label: text.anyStatus },
            ...STATUSES.map((value) => ({ value, label: words.status[value] })),
          ]}
          value={status}
          onChange={setStatus}
        />
        {!query && <YearSelector />}
      </Row>
    </Stack>
  );
  return (
    <Screen title={text.title} pinned={controls} scroll={false}>
      <Results query={query} personId={personId} status={status} />
    </Screen>
  );
});

const Results = observer(function Results(search: CaseSearch): ReactNode {
  const { claims, ledger } = useApp();
  const text = useText(searchText);
  const words = useText(terms);
  const { casesInYear } = useText(casesText);
  const cases = claims.search(search);
  const filters = [
    ledger.current.people.get(search.personId ?? '')?.label,
    search.status && words.status[search.status],
  ];

  const header = (
    <>
      {!search.query && cases.length > 0 && (
        <YearOverview
          cases={cases.flatMap(({ id }) => claims.summaryOf(id) ?? []).reverse()}
          name={[text.csvName(claims.year), ...filters].filter(Boolean).join(' ')}
        />
      )}
      <Heading variant="label" color="inkSoft" aria-live="polite" style={styles.count}>
        {search.query ? text.found(cases.length) : casesInYear(cases.length, claims.year)}
      </Heading>
    </>
  );
  return (
    <CaseLinks
      cases={cases}
      topic={JSON.stringify([search, claims.year])}
      header={header}
      empty={<EmptyState icon={SearchX} {...text.nothing} />}
    />
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  filters: { rowGap: 0 },
  count: { paddingHorizontal: space.xs },
});

import type {
  ImportReport,
  Meaning,
} from '@barbershop/core/contract/transfers';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card, RowCard } from '@/components/ui/card';
import { ListSheet } from '@/components/ui/list-sheet';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/services/format/counts';

const LEFT_OUT = 'none';
const PROBLEMS_AT_FIRST = 20;

function meaningInWords(meaning: Meaning | typeof LEFT_OUT): string {
  return {
    none: t`Left out`,
    id: t`ID`,
    name: t`Name`,
    firstName: t`First name`,
    middleName: t`Middle name`,
    lastName: t`Last name`,
    mobile: t`Mobile`,
    phone: t`Phone`,
    email: t`Email`,
    notes: t`Notes`,
    points: t`Points`,
    blocked: t`Blocked`,
    date: t`Date`,
    time: t`Start time`,
    endTime: t`End time`,
    length: t`Length`,
    service: t`Service`,
    barber: t`Barber`,
    status: t`Status`,
  }[meaning];
}

interface ColumnsProps {
  columns: ImportReport['columns'];
  meanings: readonly Meaning[];
  onChange: (columns: (Meaning | null)[]) => void;
}

export function ColumnMatches({
  columns,
  meanings,
  onChange,
}: ColumnsProps): ReactElement | null {
  const [open, setOpen] = useState(-1);
  if (columns.length === 0) return null;
  const nameOf = (index: number): string =>
    columns[index]?.heading || t`Column ${index + 1}`;
  return (
    <Section title={t`Columns`}>
      <RowCard>
        {columns.map(
          ({ example, meaning }, index) =>
            (example !== '' || meaning !== null) && (
              <MenuRow
                key={index}
                label={nameOf(index)}
                hint={example}
                onPress={() => setOpen(index)}
                trailing={
                  <Badge
                    tone={meaning ? 'accent' : 'neutral'}
                    label={meaningInWords(meaning ?? LEFT_OUT)}
                  />
                }
              />
            ),
        )}
      </RowCard>
      {open >= 0 && (
        <ListSheet
          title={nameOf(open)}
          options={([LEFT_OUT, ...meanings] as const).map((value) => ({
            value,
            label: meaningInWords(value),
          }))}
          value={columns[open]?.meaning ?? LEFT_OUT}
          onClose={() => setOpen(-1)}
          onChoose={(chosen) =>
            onChange(
              columns.map(({ meaning }, index) => {
                if (index === open) return chosen === LEFT_OUT ? null : chosen;
                return meaning === chosen ? null : meaning;
              }),
            )
          }
        />
      )}
    </Section>
  );
}

export function ImportFindings({
  added,
  matched,
  problems,
  firstRows,
}: ImportReport): ReactElement {
  const [shown, setShown] = useState(PROBLEMS_AT_FIRST);
  return (
    <>
      <Callout
        title={dotted(
          plural(added, { one: '# new', other: '# new' }),
          plural(matched, { one: '# already there', other: '# already there' }),
        )}
        message={t`Nothing is saved yet, and nobody is sent anything.`}
      />
      {firstRows.length > 0 && (
        <Section title={t`First rows`}>
          <Card>
            {firstRows.map((cells, place) => (
              <Text key={place} variant="small" color="body">
                {dotted(...cells)}
              </Text>
            ))}
          </Card>
        </Section>
      )}
      {problems.length > 0 && (
        <Section title={t`To check (${problems.length})`}>
          <Card>
            {problems.slice(0, shown).map(({ row, message }, place) => (
              <Text
                key={place}
                variant="small"
                color="warning"
              >{t`Row ${row}: ${message}`}</Text>
            ))}
            {problems.length > shown && (
              <Button
                compact
                variant="plain"
                label={t`Show more`}
                onPress={() => setShown(shown * 5)}
              />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}

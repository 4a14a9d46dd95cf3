import type { Service } from '@barbershop/core/contract/services';
import { SERVICES_PER_VISIT } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Row } from '@/components/ui/stack';
import { servicesWithIds } from '@/hooks/service-choice';
import { formatDuration } from '@/services/format';
import { LONG_SERVICE_LIST, ServiceFilter } from './service-filter';

/** Of a long list, until a category or a search asks for others. */
const SHOWN_UNASKED = 3;

interface Props {
  services: Service[];
  value: string[];
  onChange: (serviceIds: string[]) => void;
  /** Shows at once what can be added. */
  adding?: boolean;
  /** Goes beside "Add another". */
  children?: ReactNode;
}

/** The barber's choice of a visit's services: one tap for the usual single one. */
export function ServiceChips({
  services,
  value,
  onChange,
  children,
  ...opened
}: Props): ReactElement {
  const [adding, setAdding] = useState(opened.adding ?? false);
  const [first, ...extras] = value;
  const mayAdd = value.length < SERVICES_PER_VISIT;
  return (
    <ServiceFilter services={services}>
      {(matching) => {
        const isWall =
          matching.length === services.length &&
          services.length >= LONG_SERVICE_LIST;
        const shown = isWall ? matching.slice(0, SHOWN_UNASKED) : matching;
        return (
          <>
            <ChoiceChips
              hideLabel
              label={t`Service`}
              options={services.filter(
                (service) => service.id === first || shown.includes(service),
              )}
              value={services.find(({ id }) => id === first)}
              nameOf={({ name, durationMin }) =>
                `${name} · ${formatDuration(durationMin)}`
              }
              onChange={({ id }) => onChange([id, ...extras])}
            />
            <Row wrap gap="sm">
              {servicesWithIds(services, extras).map(({ name }, place) => (
                <Chip
                  key={place}
                  toggles
                  selected
                  icon={X}
                  label={name}
                  onPress={() =>
                    onChange(value.filter((_, index) => index !== place + 1))
                  }
                />
              ))}
              {mayAdd && !adding && (
                <Button
                  compact
                  variant="plain"
                  icon={Plus}
                  label={t`Add another`}
                  onPress={() => setAdding(true)}
                />
              )}
              {mayAdd &&
                adding &&
                shown.map(({ id, name }) => (
                  <Chip
                    key={id}
                    icon={Plus}
                    label={name}
                    spokenLabel={t`Add ${name}`}
                    onPress={() => {
                      setAdding(false);
                      onChange([...value, id]);
                    }}
                  />
                ))}
              {children}
            </Row>
          </>
        );
      }}
    </ServiceFilter>
  );
}

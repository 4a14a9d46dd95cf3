import type { Notice } from '@barbershop/core/contract/notices';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useInbox } from '@/hooks/inbox';
import { useAppNavigation } from '@/hooks/navigation';
import { dateOf, formatRelativeDate, formatTimeOfDay } from '@/services/format';
import type { Tone } from '@/theme';
import { noticeTarget } from './notice-target';

const LOOKS: Partial<Record<string, [LucideIcon, Tone]>> = {
  changed: [CalendarClock, 'warning'],
  repeated: [CalendarCheck, 'success'],
  slot_opened: [BellRing, 'success'],
  shop_moved: [MapPin, 'warning'],
  threshold_changed: [Gift, 'neutral'],
  requested: [CalendarClock, 'warning'],
  moved: [CalendarClock, 'warning'],
  booked: [CalendarCheck, 'success'],
  confirmed: [CalendarCheck, 'success'],
  completed: [CalendarCheck, 'info'],
  cancelled: [CalendarX, 'danger'],
  no_show: [CalendarX, 'neutral'],
  reminder: [AlarmClock, 'accent'],
  summary: [AlarmClock, 'accent'],
  customer_joined: [UserRoundPlus, 'accent'],
  points_earned: [Gift, 'info'],
  reward_ready: [Gift, 'success'],
  points_redeemed: [Gift, 'info'],
  points_adjusted: [Gift, 'neutral'],
};

function NoticeCard({
  notice,
  isNew,
}: {
  notice: Notice;
  isNew: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { kind, title, body, createdAt } = notice;
  const [icon, tone] = LOOKS[kind] ?? [Bell, 'neutral'];
  return (
    <Card onPress={() => navigation.dispatch(noticeTarget(notice))}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="label" color="strong">
            {title}
          </Text>
          {body !== '' && (
            <Text variant="small" color="body">
              {body}
            </Text>
          )}
          <Row gap="sm" wrap>
            <Text variant="caption">{`${formatRelativeDate(dateOf(createdAt), today)}, ${formatTimeOfDay(createdAt)}`}</Text>
            {isNew && <Badge label={t`New`} tone="accent" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function Inbox(): ReactElement {
  const { notices, newIds } = useInbox();
  return (
    <Page title={t`Inbox`} scroll={false}>
      <PagedList
        query={notices}
        row={(notice) => (
          <NoticeCard notice={notice} isNew={newIds.includes(notice.id)} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t`Nothing yet`}
            hint={t`News of your appointments will appear here.`}
          />
        }
      />
    </Page>
  );
}

import type { NoticeSubject } from '@barbershop/core/notifier';
import {
  CommonActions,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';

const ABOUT_POINTS = [
  'threshold_changed',
  'points_earned',
  'reward_ready',
  'points_redeemed',
  'points_adjusted',
];

/** Where a tap on a notice leads. */
export function noticeTarget({
  kind,
  appointmentId,
  shopId,
  customerId,
  date,
  opening,
}: NoticeSubject): NavigationAction {
  if (opening)
    return CommonActions.navigate('Booking', {
      shopId,
      startAt: opening.startAt,
      serviceIds: opening.serviceIds.join(),
      staffId: opening.staffId ?? undefined,
    });
  if (ABOUT_POINTS.includes(kind))
    return CommonActions.navigate('Ledger', { shopId, customerId });
  if (appointmentId)
    return CommonActions.navigate('Appointment', { appointmentId });
  if (kind === 'customer_joined')
    return CommonActions.navigate('CustomerDetail', { customerId });
  if (kind === 'summary')
    return StackActions.popTo('Tabs', {
      screen: 'Agenda',
      params: { date: date ?? undefined },
    });
  return CommonActions.navigate('Inbox');
}

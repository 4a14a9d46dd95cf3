import type { NoticeKind, NoticeSubject } from '@barbershop/core/notifier';
import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';

const ABOUT_POINTS: NoticeKind[] = [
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
}: NoticeSubject): NavigationAction {
  if (ABOUT_POINTS.includes(kind))
    return CommonActions.navigate('Ledger', { shopId, customerId });
  if (appointmentId)
    return CommonActions.navigate('Appointment', { appointmentId });
  if (kind === 'customer_joined')
    return CommonActions.navigate('CustomerDetail', { customerId });
  return StackActions.popTo('Tabs', { screen: 'Agenda' });
}

import { everyDay, openApp, screen, seed } from './harness';

const TIME = /^\d+:\d\d/;

export async function bookingScene(
  options?: Parameters<typeof seed.shop>[0],
  query = '',
) {
  const shop = await seed.shop({
    blocks: everyDay('09:00', '10:00'),
    ...options,
  });
  const customer = await seed.customer();
  const open = () => openApp(customer, `/shops/${shop.shopId}/book${query}`);
  const booked = async () => (await customer.api.listAppointments({})).items;
  return { shop, customer, open, booked };
}

export async function offeredTimes() {
  const slots = await screen.findAllByRole('radio', { name: TIME });
  return slots.map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));
}

export const bookAsAnother = async (serviceId: string, startAt: string) =>
  (await seed.customer()).api.requestAppointment({ serviceId, startAt });

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Barbershop Booking',
  slug: 'barbershop-booking',
  scheme: 'barbershop',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { hasMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};

export default config;

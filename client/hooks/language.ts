import type { Language } from '@barbershop/core/language/languages';
import { language } from '@/services/device/language';
import { useStore } from './use-store';

export function useLanguage(): Language {
  return useStore(language);
}

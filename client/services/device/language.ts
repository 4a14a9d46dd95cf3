import {
  loadCatalogue,
  nearestLanguage,
  type Language,
} from '@barbershop/core/language/languages';
import { SOURCE_LANGUAGE } from '@barbershop/core/language/phrase';
import { i18n } from '@lingui/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { storeOf } from '@/services/store';
import { declareLanguage } from './platform-language';

/** The choice is the device's, so it outlives a sign-out. */
export const LANGUAGE_KEY = 'language';

export const language = storeOf<Language>(SOURCE_LANGUAGE);

async function speak(locale: Language): Promise<void> {
  i18n.loadAndActivate({ locale, messages: await loadCatalogue(locale) });
  declareLanguage(locale);
  language.set(locale);
}

/** The chosen language, or else the device's. One that cannot be fetched leaves the app in English. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  const ofDevice = getLocales().map(({ languageTag }) => languageTag);
  await speak(nearestLanguage(chosen ? [chosen] : ofDevice)).catch(
    () => undefined,
  );
}

export async function chooseLanguage(chosen: Language): Promise<void> {
  await speak(chosen);
  await AsyncStorage.setItem(LANGUAGE_KEY, chosen);
}

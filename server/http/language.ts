import {
  nearestLanguage,
  type Language,
} from '@barbershop/core/language/languages';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return nearestLanguage(
    request.headers['accept-language'] ? request.acceptsLanguages() : [],
  );
}

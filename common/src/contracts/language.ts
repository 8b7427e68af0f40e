import { z } from 'zod';

export const LANGUAGES = ['en', 'lt', 'de', 'fi', 'sv', 'da', 'et', 'lv'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

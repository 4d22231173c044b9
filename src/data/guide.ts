import type { GuidePage, Language, LicenceClass } from '../domain/bank';
import en from './json/guide.en.json';
import ko from './json/guide.ko.json';

export const GUIDES = { en, ko } as Record<Language, Record<LicenceClass, GuidePage>>;

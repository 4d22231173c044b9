import type { Language } from '../../../src/domain/bank';

export const GENERAL = 'general';

const GENERAL_TITLE = {
  ko: '일반 운전 상식(법령 근거 없음)',
  en: 'General driving knowledge (not from a statute)',
};

const LAWS: Record<string, Record<Language, string>> = {
  act: { ko: '도로교통법', en: 'Road Traffic Act' },
  decree: { ko: '도로교통법 시행령', en: 'Road Traffic Act Enforcement Decree' },
  rule: { ko: '도로교통법 시행규칙', en: 'Road Traffic Act Enforcement Rule' },
  'accident-act': { ko: '교통사고처리 특례법', en: 'Traffic Accident Special Cases Act' },
  'aggravated-act': { ko: '특정범죄 가중처벌 등에 관한 법률', en: 'Aggravated Punishment of Specific Crimes Act' },
  'bicycle-act': { ko: '자전거 이용 활성화에 관한 법률', en: 'Bicycle Use Promotion Act' },
  'vehicle-act': { ko: '자동차관리법', en: 'Motor Vehicle Management Act' },
  'vehicle-rule': { ko: '자동차관리법 시행규칙', en: 'Motor Vehicle Management Act Enforcement Rule' },
  'safety-rule': { ko: '자동차 및 자동차부품의 성능과 기준에 관한 규칙', en: 'Motor Vehicle Safety Standards Rule' },
  'zones-rule': { ko: '어린이·노인 및 장애인 보호구역의 지정 및 관리에 관한 규칙', en: 'Protection Zones Rule' },
};

const NUMBER = '[1-9]\\d*';
const PROVISION = `(?<number>${NUMBER})(?:-(?<branch>${NUMBER}))?(?:\\((?<paragraph>${NUMBER})\\))?`;
const CITATION = new RegExp(`^(?<law>${Object.keys(LAWS).join('|')}) (?<annex>annex )?${PROVISION}$`);

type Citation = { law: string; number: string; annex?: string; branch?: string; paragraph?: string };

function parse(entry: string): Citation | undefined {
  return CITATION.exec(entry)?.groups as Citation | undefined;
}

export function isCitation(entry: string): boolean {
  const citation = parse(entry);
  return entry === GENERAL || (citation !== undefined && !(citation.annex && citation.paragraph));
}

function provisionOf({ annex, number, branch, paragraph }: Citation, language: Language): string {
  if (language === 'en') {
    return `${annex ? 'Annex' : 'Article'} ${number}${branch ? `-${branch}` : ''}${paragraph ? `(${paragraph})` : ''}`;
  }
  return `${annex ? `별표 ${number}` : `제${number}조`}${branch ? `의${branch}` : ''}${paragraph ? ` 제${paragraph}항` : ''}`;
}

/** Names each law once: "Road Traffic Act, Article 25(1), Article 26; Road Traffic Act Enforcement Rule, Annex 2". */
export function spellCitations(entries: string[], language: Language): string {
  const citations = entries.flatMap((entry) => parse(entry) ?? []);
  const parts = [...new Set(citations.map(({ law }) => law))].map((law) => {
    const provisions = citations.filter((other) => other.law === law).map((other) => provisionOf(other, language));
    return `${LAWS[law][language]}${language === 'en' ? ', ' : ' '}${provisions.join(', ')}`;
  });
  if (entries.includes(GENERAL)) parts.push(GENERAL_TITLE[language]);
  return parts.join('; ');
}

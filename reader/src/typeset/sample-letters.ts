import { addDays, type CalendarDate, partsOf, weekdayOf } from '@otayori/core/dates';

export interface SampleLetter {
  mark: string;
  date: string;
  addressee: string;
  issuer: string;
  title: string;
  greeting: string;
  details: [label: string, value: string][];
  requestsHeading: string;
  requests: string[];
  disclaimer: string;
}

/** The next three school days from tomorrow on, with a day between the payment and the trip. All fall within a week. */
function daysAfter(today: CalendarDate): { form: CalendarDate; payment: CalendarDate; trip: CalendarDate } {
  const week = [1, 2, 3, 4, 5, 6, 7].map((days) => addDays(today, days));
  const [form = today, payment = today, , trip = today] = week.filter((date) => weekdayOf(date) % 6 !== 0);
  return { form, payment, trip };
}

function japanese(today: CalendarDate): SampleLetter {
  const day = (date: CalendarDate): string => `${partsOf(date).month}月${partsOf(date).day}日`;
  const withWeekday = (date: CalendarDate): string => `${day(date)}（${'日月火水木金土'[weekdayOf(date)]}）`;
  const { form, payment, trip } = daysAfter(today);
  return {
    mark: '見本',
    date: `${partsOf(today).year}年${day(today)}`,
    addressee: '保護者の皆様',
    issuer: 'おたより小学校',
    title: '科学館見学のお知らせ',
    greeting:
      '　日ごろより本校の教育活動にご協力いただき、ありがとうございます。下記のとおり科学館へ出かけます。子どもたちは、プラネタリウムをとても楽しみにしています。',
    details: [
      ['日時', `${withWeekday(trip)} 午前8時30分集合`],
      ['場所', 'みらい科学館'],
      ['持ち物', 'お弁当、水筒、上履き、筆記用具'],
    ],
    requestsHeading: 'お願い',
    requests: [
      `・参加票は${withWeekday(form)}までに提出してください。`,
      `・バス代800円は${withWeekday(payment)}までにお支払いください。`,
    ],
    disclaimer: 'このおたよりは見本です。学校も行事も実在しません。',
  };
}

function english(today: CalendarDate): SampleLetter {
  const format = (date: CalendarDate, options: Intl.DateTimeFormatOptions): string =>
    new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC', month: 'long', day: 'numeric', ...options });
  const withWeekday = (date: CalendarDate): string => format(date, { weekday: 'long' });
  const { form, payment, trip } = daysAfter(today);
  return {
    mark: 'SAMPLE',
    date: format(today, { year: 'numeric' }),
    addressee: 'Dear Families,',
    issuer: 'Otayori Elementary School',
    title: 'Science Museum Trip',
    greeting:
      'Thank you for all your support this term. Our class is going to the science museum, and the children are looking forward to the planetarium. The details are below.',
    details: [
      ['Date:', `${withWeekday(trip)}, 8:30 a.m.`],
      ['Place:', 'Mirai Science Museum'],
      ['Bring:', 'packed lunch, water bottle, indoor shoes (上履き)'],
    ],
    requestsHeading: 'What we need from you',
    requests: [
      `Please return the permission slip by ${withWeekday(form)}.`,
      `Please pay the bus fee of 800 yen by ${withWeekday(payment)}.`,
    ],
    disclaimer: 'This letter is a sample. The school and the trip are invented.',
  };
}

export const SAMPLE_LETTERS = { ja: japanese, en: english };

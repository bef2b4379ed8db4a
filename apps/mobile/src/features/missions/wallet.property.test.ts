import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { addAllMissionActivity, readWallet, serveInstallRoutes, setTimeZone } from '@test/missions';
import { createTestServices } from '@test/services';

import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';

import { readMissionDays } from './mission-queries';
import { flushOfferQueue } from './offer-queue';
import { checkIn, settleActivity } from './payouts';
import { calculateDayCoins } from './wallet';

const DAY_COUNT = 400;
const START_TIME = Date.parse('2026-10-01T00:00:00Z');
const HOME_TIME_ZONE = 'America/New_York';
// Santiago changes its clocks at midnight, Lord Howe by 30 minutes; the last two are 25 h apart.
const TRAVEL_TIME_ZONES = [
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function createRareArbitrary<Value>(usualValue: Value, rareValues: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: fc.constant(usualValue), weight: 6 }, rareValues);
}

const visitArbitrary = fc.record({
  hour: fc.integer({ min: 0, max: 23 }),
  timeZone: createRareArbitrary(HOME_TIME_ZONE, fc.constantFrom(...TRAVEL_TIME_ZONES)),
  clockErrorHours: createRareArbitrary(0, fc.integer({ min: -72, max: 72 })),
  checksIn: createRareArbitrary(true, fc.constant(false)),
  finishesTasks: createRareArbitrary(false, fc.constant(true)),
});

const daysArbitrary = fc.array(fc.array(visitArbitrary, { minLength: 1, maxLength: 2 }), {
  minLength: DAY_COUNT,
  maxLength: DAY_COUNT,
});

function getPreviousDate(date: string): string {
  return new Date(Date.parse(date) - 1).toISOString().slice(0, 10);
}

function calculateReferenceStreak(checkInDates: Set<string>, today: string): number {
  let date = checkInDates.has(today) ? today : getPreviousDate(today);
  let streak = 0;
  while (checkInDates.has(date)) {
    streak += 1;
    date = getPreviousDate(date);
  }
  return streak;
}

afterEach(() => setTimeZone());

test('over 400 days of travel and clock changes, streaks match and no date exceeds 140', async () => {
  const property = fc.asyncProperty(daysArbitrary, async (days) => {
    const services = await createTestServices();
    const { clock, database } = services;
    serveInstallRoutes(services);
    const checkInDates = new Set<string>();

    for (const [dayIndex, visits] of days.entries()) {
      for (const { hour, timeZone, clockErrorHours, checksIn, finishesTasks } of visits) {
        const elapsedHours = dayIndex * 24 + hour + clockErrorHours;
        const now = new Date(START_TIME + elapsedHours * millisecondsInHour);
        const today = now.toLocaleDateString('en-CA', { timeZone });
        setTimeZone(timeZone);
        clock.setNow(now);
        if (checksIn) {
          checkInDates.add(today);
          await database.write((transaction) => checkIn(transaction, DEFAULT_CONFIG));
        }
        if (finishesTasks) {
          await addAllMissionActivity(services);
          await database.write((transaction) => settleActivity(transaction, DEFAULT_CONFIG));
          await flushOfferQueue(services, DEFAULT_CONFIG);
        }
        const { streak } = await readWallet(services);
        expect(streak).toBe(calculateReferenceStreak(checkInDates, today));
      }
    }

    const dayCoins = (await database.read(readMissionDays)).map(calculateDayCoins);
    expect(Math.max(...dayCoins)).toBe(140);
  });

  await fc.assert(property, { seed: 20270110, numRuns: 1, unbiased: true, endOnFailure: true });
});

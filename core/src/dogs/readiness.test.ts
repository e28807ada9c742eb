import { expect, test } from 'vitest';
import { obstaclesFor } from './readiness';

const TODAY = '2027-03-10';
const areaExam = {
  id: 'q1',
  ownerId: 'anna',
  dogId: 'kira',
  type: 'Area exam',
  searchType: 'area',
  issuedOn: '2025-03-10',
  expiresOn: TODAY,
};
const firstAid = {
  id: 'q2',
  ownerId: 'anna',
  dogId: null,
  type: 'First aid',
  searchType: null,
  issuedOn: '2025-01-01',
  expiresOn: '2027-01-01',
};
const rabies = { id: 'v1', dogId: 'kira', vaccine: 'Rabies', givenOn: '2024-03-10', dueOn: TODAY };
const team = { dog: { id: 'kira' }, away: false, qualifications: [areaExam], vaccinations: [rabies] };
const kinds = (changes, searchType = 'area', today = TODAY) =>
  obstaclesFor({ ...team, ...changes }, searchType, today).map(({ kind }) => kind);

test('a team can deploy up to and including the last valid day', () => {
  expect(kinds({})).toEqual([]);
  expect(kinds({}, null)).toEqual([]);
  expect(obstaclesFor(team, 'area', '2027-03-11')).toEqual([
    { kind: 'qualificationExpired', subject: 'Area exam', date: TODAY },
    { kind: 'vaccinationOverdue', subject: 'Rabies', date: TODAY },
  ]);
});

test('a qualification clears a dog for its own kind of search only', () => {
  expect(kinds({}, 'rubble')).toEqual(['unqualified']);
});

test('one valid exam is enough, whatever else has lapsed', () => {
  const lapsed = { ...areaExam, id: 'q3', type: 'Club trial', expiresOn: '2026-01-01' };
  expect(kinds({ qualifications: [areaExam, lapsed] })).toEqual([]);
});

test('what is entered ahead of time does not count yet', () => {
  const planned = { ...rabies, id: 'v2', givenOn: '2027-04-01', dueOn: '2030-04-01' };
  expect(kinds({ vaccinations: [{ ...rabies, dueOn: '2027-03-01' }, planned] })).toEqual([
    'vaccinationOverdue',
  ]);
});

test('every reason is named, and a renewal clears its own', () => {
  expect(kinds({ away: true, qualifications: [areaExam, firstAid], vaccinations: [] })).toEqual([
    'away',
    'handlerQualificationExpired',
    'unvaccinated',
  ]);
  const renewed = {
    ...firstAid,
    id: 'q4',
    type: 'first-aid',
    issuedOn: '2027-01-02',
    expiresOn: '2029-01-01',
  };
  expect(kinds({ qualifications: [areaExam, firstAid, renewed] })).toEqual([]);
});

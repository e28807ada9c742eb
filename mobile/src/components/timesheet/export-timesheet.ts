import { spreadsheetCsv, type TimeEntry } from '@bringsel/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { shareFile } from '../../lib/files/share-file';
import { describeCategory } from './categories';

export async function exportTimesheet(
  title: string,
  entries: TimeEntry[],
  nameOf: (userId: string) => string,
) {
  const { t } = i18next;
  const rows = [
    [
      t('timesheet.date'),
      t('roles.member'),
      t('timesheet.category'),
      t('timesheet.hours'),
      t('common.notes'),
    ],
    ...entries.map(({ date, userId, category, hours, notes }) => [
      date,
      nameOf(userId),
      describeCategory(category),
      hours,
      notes,
    ]),
  ];
  // A spreadsheet follows the system's region, whatever language the app speaks.
  const content = await spreadsheetCsv(rows, getLocales()[0]?.decimalSeparator ?? '.');
  await shareFile({ title, extension: 'csv', mimeType: 'text/csv', content });
}

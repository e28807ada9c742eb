import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { Card, Column, Text } from '../ui';
import type { Logbook } from './logbook';

const ROWS_SHOWN = 10;

export function LogbookPreview({ logbook: { title, lines, tables } }: { logbook: Logbook }) {
  const { t } = useTranslation();
  return (
    <Card gap="section">
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="compact" tone="muted">
          {lines.join('\n')}
        </Text>
      </Column>
      {tables.length === 0 && <Text>{t('logbook.nothing')}</Text>}
      {tables.map(({ title: caption, headings, rows }) => (
        <Column key={caption} gap="md">
          <Text variant="heading" tone="accent" role="heading" aria-level={2}>
            {caption}
          </Text>
          {rows.slice(0, ROWS_SHOWN).map(({ cells: [date, what, ...rest], remarks = [] }, index) => (
            <Column key={index} gap="hair">
              <Text variant="strong">{joinParts(date, what)}</Text>
              <Text variant="compact">
                {joinParts(...rest.map((cell, column) => cell && `${headings[column + 2]}: ${cell}`))}
              </Text>
              {remarks.length > 0 && (
                <Text variant="note" tone="muted">
                  {remarks.join('\n')}
                </Text>
              )}
            </Column>
          ))}
          {rows.length > ROWS_SHOWN && (
            <Text tone="muted">{t('logbook.more', { count: rows.length - ROWS_SHOWN })}</Text>
          )}
        </Column>
      ))}
    </Card>
  );
}

import type { Qualification } from '@bringsel/core';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { Loaded, Row, RowGroup, type Action } from '../ui';
import { DeadlineTag } from './deadline-tag';
import { useQualifications } from './queries';

type RowProps = { held: Qualification & { outdated: boolean }; onPress?: Action };

export function QualificationRow({ held: { type, searchType, expiresOn, outdated }, onPress }: RowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon={Award}
      tone={outdated ? 'muted' : 'accent'}
      title={type}
      subtitle={joinParts(
        searchType && t(`searchTypes.${searchType}`),
        expiresOn
          ? t('qualifications.until', { date: format.date(expiresOn) })
          : t('qualifications.noExpiry'),
      )}
      tag={!outdated && <DeadlineTag of="qualification" deadline={expiresOn} />}
      onPress={onPress}
    />
  );
}

/** The qualifications that a person holds themselves, to look at. */
export function QualificationRows({ userId }: { userId: string }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useQualifications({ ownerId: userId, dogId: null })}>
      {(all) => (
        <RowGroup>
          {all.length === 0 && <Row icon={Award} tone="muted" title={t('dogRecord.none')} />}
          {all.map((held) => !held.outdated && <QualificationRow key={held.id} held={held} />)}
        </RowGroup>
      )}
    </Loaded>
  );
}

import { sumBy } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { LateTag } from '../missions/log/event-row';
import { Avatar, EmptyView, Figures, Inline, Loaded, PagedRows, Row, Text } from '../ui';
import type { Review } from './use-review';
import { useReviewWords } from './use-review-words';

export function PersonnelPanel({ review }: { review: Review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReviewWords(review);
  return (
    <Loaded query={review.deployment}>
      {({ people }) => {
        if (people.length === 0) return <EmptyView icon={Users} title={t('review.nobody')} />;
        const came = people.filter(({ stays }) => stays.length > 0);
        const workedMs = sumBy(
          came.flatMap(({ stays }) => stays),
          ({ inAt, outAt }) => (outAt ?? inAt) - inAt,
        );
        return (
          <>
            <Figures
              perRow={2}
              figures={[
                { label: t('review.checkedIn'), value: format.number(came.length) },
                { label: t('review.timeInAll'), value: format.duration(workedMs / 1000) },
              ]}
            />
            <PagedRows items={people} first={100}>
              {(person) => (
                <Row
                  key={person.key}
                  title={words.person(person)}
                  leading={<Avatar name={words.person(person)} />}
                  subtitle={person.stays.length === 0 ? t('review.neverCheckedIn') : null}
                >
                  {person.stays.map((stay) => (
                    <Inline key={stay.id} wrap gap="xs">
                      <Text variant="note" tone={stay.outAt === null ? 'danger' : 'muted'}>
                        {words.stay(stay)}
                      </Text>
                      {stay.late && <LateTag />}
                    </Inline>
                  ))}
                </Row>
              )}
            </PagedRows>
          </>
        );
      }}
    </Loaded>
  );
}

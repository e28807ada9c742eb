import type { Organization } from '@bringsel/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { describeDay } from '../roster/describe-period';
import { Button, Column, IconButton, Row, RowGroup, showToast, Text } from '../ui';
import { OFFER_TOPICS, offerKey, readOffers, setOfferDeclined, type Offer } from './timesheet-data';

/** The others move up as these are dealt with. */
const SHOWN_OFFERS = 3;

export function HourOffers({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useSession();
  const [shownCount, setShownCount] = useState(SHOWN_OFFERS);
  const { data: offers } = useLocalQuery({
    topics: OFFER_TOPICS,
    key: ['offers', organization.id, organization.timeZone],
    read: () => readOffers(store, organization, userId),
  });

  async function accept(offer: Offer) {
    const { id } = await store.save('timeEntry', { ...offer, orgId: organization.id, userId });
    showToast(t('timesheet.added', { hours: format.duration(offer.hours * 3600) }), () =>
      store.remove('timeEntry', id),
    );
  }

  async function decline(offer: Offer) {
    await setOfferDeclined(store, offer, true);
    showToast(t('timesheet.declined'), () => setOfferDeclined(store, offer, false));
  }

  if (!offers?.length) return null;
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {t('timesheet.offers', { total: offers.length })}
      </Text>
      <RowGroup>
        {offers.slice(0, shownCount).map((offer) => (
          <Row
            key={offerKey(offer)}
            icon={Plus}
            title={t('timesheet.addOffer', { hours: format.duration(offer.hours * 3600) })}
            subtitle={joinParts(describeDay(offer.date), offer.notes)}
            onPress={() => accept(offer)}
            action={
              <IconButton
                icon={X}
                tone="muted"
                label={t('timesheet.decline', { name: offer.notes })}
                onPress={() => decline(offer)}
              />
            }
          />
        ))}
      </RowGroup>
      {offers.length > shownCount && (
        <Button kind="quiet" label={t('common.seeAll')} onPress={() => setShownCount(Infinity)} />
      )}
    </Column>
  );
}

import type { Dog } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { IconButton, List, Screen, type Loadable } from '../ui';

type Props<Entry> = {
  part: 'qualifications' | 'vaccinations' | 'goals';
  icon: LucideIcon;
  /** Null for the handler's own qualifications. */
  dog: Dog | null;
  query: Loadable<Entry[]>;
  renderRow(entry: Entry): ReactNode;
  headingOf(entry: Entry): string;
  /** Left out for someone else's dog. */
  onAdd?(): void;
  children: ReactNode;
};

/** One part of a dog's record, as a list. `children` is its open form. */
export function EntriesScreen<Entry extends { id: string }>({
  part,
  icon,
  dog,
  onAdd,
  children,
  ...list
}: Props<Entry>) {
  const { t } = useTranslation();
  const add = onAdd && { label: t(`${part}.add`), onPress: onAdd };
  return (
    <Screen
      title={dog ? joinParts(t(`${part}.title`), dog.name) : t('qualifications.mine')}
      parent={dog ? `/dogs/${dog.id}` : '/dogs'}
      layout="list"
      actions={add && !!list.query.data?.length && <IconButton kind="main" icon={Plus} {...add} />}
    >
      <List
        {...list}
        empty={{ icon, title: t(`${part}.empty`), text: add && t(`${part}.emptyHint`), action: add }}
      />
      {children}
    </Screen>
  );
}

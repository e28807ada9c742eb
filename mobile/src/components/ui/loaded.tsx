import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../lib/describe-error';
import { corner, size, space, themedStyles } from '../../theme';
import { Card } from './card';
import { EmptyView } from './empty-view';
import { Column, Inline } from './layout';

export type Loadable<Data> = { data: Data | null | undefined; error: unknown; refetch(): unknown };

/** Shows a skeleton, an error with Retry, or "no longer here" for null, and otherwise its content. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}) {
  const { t } = useTranslation();
  if (query.data === null)
    return <EmptyView icon={SearchX} title={t('common.gone')} text={t('common.goneHint')} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <SkeletonRows />;
  return (
    <EmptyView
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      text={describeError(query.error)}
      action={{ label: t('common.retry'), kind: 'plain', onPress: () => query.refetch() }}
    />
  );
}

export function SkeletonRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="progressbar" aria-label={t('common.loading')} gap="section">
      {(['70%', '50%', '60%'] as const).map((width) => (
        <Inline key={width} gap="md">
          <View style={[styles.bone, styles.badge]} />
          <Column gap="sm" grow>
            <View style={[styles.bone, { width }]} />
            <View style={[styles.bone, styles.short]} />
          </Column>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((color) => ({
  bone: { height: space.md, borderRadius: corner.round, backgroundColor: color.tint },
  badge: { width: size.rowBadge, height: size.rowBadge },
  short: { width: '35%' },
}));

import { router, type Href } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useTabTitle } from '../../lib/browser-tab';
import { size, space, themedStyles } from '../../theme';
import { isDestination } from '../shell/destinations';
import { IconButton } from './icon-button';
import { Column, Inline } from './layout';
import { readingColumn, useScreenFrame } from './screen-frame';
import { Text } from './text';
import { useWideScreen } from './use-wide-screen';

export { readingColumn, useScreenFrame };

/** After a reload or from a link there is nothing to go back to, so it opens `parent`. */
export const goBack = (parent: Href = '/') => (router.canGoBack() ? router.back() : router.replace(parent));

export type ScreenProps = {
  title: string;
  /** Where Back leads when the screen was opened directly. */
  parent?: Href;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** `scroll`: sections in the reading column. `list`: for a `List`. `fill`: the whole window, for maps and grids. */
  layout?: 'scroll' | 'list' | 'fill';
  children?: ReactNode;
};

export function Screen({
  title,
  parent,
  actions,
  toolbar,
  footer,
  layout = 'scroll',
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useScreenFrame();
  const wide = useWideScreen();
  const inSidebar = isDestination(useRoute().name) && wide;
  const isTopLevel = frame.inTabs || inSidebar;
  const width = layout === 'fill' ? styles.fullWidth : readingColumn;
  useTabTitle(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!frame.inTabs}
      style={[styles.screen, { paddingTop: frame.top }]}
    >
      <Column gap="sm" style={[width, styles.head, wide && layout !== 'fill' && styles.roomyHead]}>
        <Inline gap="xs" style={[styles.titleRow, !isTopLevel && styles.withBack]}>
          {!isTopLevel && (
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => goBack(parent)} />
          )}
          <Text
            variant={isTopLevel ? 'title' : 'heading'}
            role="heading"
            aria-level={1}
            numberOfLines={1}
            grow
          >
            {title}
          </Text>
          {actions}
        </Inline>
        {toolbar}
      </Column>
      {layout === 'scroll' ? (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <Column
            gap="section"
            style={[readingColumn, styles.content, { paddingBottom: space.xl + (footer ? 0 : frame.bottom) }]}
          >
            {children}
          </Column>
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: frame.bottom + space.md }]}>
          <Column gap="sm" style={readingColumn}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((color) => ({
  screen: { flex: 1, backgroundColor: color.page },
  fullWidth: { paddingHorizontal: space.gutter },
  head: { paddingTop: space.xs, paddingBottom: space.sm },
  roomyHead: { paddingTop: space.section },
  titleRow: { minHeight: size.control },
  withBack: { marginLeft: -space.md },
  content: { paddingTop: space.xs },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.page,
  },
}));

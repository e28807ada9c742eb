import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { corner, floatingShadow, size, space, themedStyles } from '../../theme';
import {
  Column,
  InSheetContext,
  PLAIN_SHEET,
  SheetBackground,
  SheetHandle,
  Touchable,
  useScreenFrame,
  useWideScreen,
} from '../ui';
import { MapInsetsContext } from './map-insets';

const HANDLE_HEIGHT = space.section;
const LOWERED_HEIGHT = HANDLE_HEIGHT + size.control;

type Props = {
  /** A `MapView`. Its controls, centre and `fit` keep clear of the panel and of `top`. */
  map: ReactNode;
  /** Floats over the map's upper edge, like a search bar or a notice. */
  top?: ReactNode;
  /** The panel's accessible name. */
  label: string;
  /** The share of a phone's map that the sheet may cover. Longer content scrolls. */
  maxShare?: number;
  /** When this changes, the panel scrolls to its top, and a sheet that was pushed down rises again. */
  raiseOn?: unknown;
  /** The panel's content. */
  children?: ReactNode;
};

const onHeight =
  (set: (height: number) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && set(Math.round(layout.height));

/** For `<Screen layout="fill">`: a map with a sheet as tall as its content on phones, and a side panel on wide screens. */
export function MapLayout({ map, top, label, maxShare = 0.5, raiseOn, children }: Props) {
  const styles = useStyles();
  const wide = useWideScreen();
  const barHeight = useScreenFrame().bottom;
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [topHeight, setTopHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [lowered, setLowered] = useState(false);
  useEffect(() => {
    sheet.current?.snapToIndex(1);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [raiseOn]);

  const hasSheet = !wide && !!children;
  const low = barHeight + LOWERED_HEIGHT;
  const high = Math.max(
    low + 1,
    barHeight + Math.min(HANDLE_HEIGHT + contentHeight, Math.round((height - barHeight) * maxShare)),
  );
  const snapPoints = useMemo(() => [low, high], [low, high]);
  const sheetHeight = lowered ? low : high;
  const [above, below] = [top ? topHeight : 0, hasSheet ? sheetHeight : barHeight];
  const insets = useMemo(() => ({ top: above, right: 0, bottom: below, left: 0 }), [above, below]);

  return (
    <View style={[styles.layout, wide && styles.framed]} onLayout={onHeight(setHeight)}>
      <View style={styles.map}>
        <MapInsetsContext value={insets}>{map}</MapInsetsContext>
        {!!top && (
          <Column gap="sm" style={styles.top} onLayout={onHeight(setTopHeight)}>
            {top}
          </Column>
        )}
      </View>
      {wide && !!children && (
        <View role="region" aria-label={label} style={styles.side}>
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Column style={styles.sideContent}>{children}</Column>
          </ScrollView>
        </View>
      )}
      {hasSheet && height > 0 && (
        <BottomSheet
          ref={sheet}
          index={1}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          // Sliders and lists in the panel keep their own gestures.
          enableContentPanningGesture={false}
          {...PLAIN_SHEET}
          keyboardBlurBehavior="restore"
          onChange={(index) => setLowered(index === 0)}
          backgroundComponent={SheetBackground}
          backgroundStyle={styles.sheet}
          handleComponent={TogglingHandle}
        >
          <BottomSheetScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            style={{ marginBottom: barHeight }}
            tabIndex={0}
          >
            <Column
              role="region"
              aria-label={label}
              style={styles.sheetContent}
              onLayout={onHeight(setContentHeight)}
            >
              <InSheetContext value>{children}</InSheetContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

/** A tap does what a drag does, for gloves and keyboards. */
function TogglingHandle() {
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      filled
      aria-label={t('maps.togglePanel')}
      hitSlop={space.md}
      style={useStyles().handle}
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
    >
      <SheetHandle />
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  layout: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  framed: { borderTopWidth: 1, borderColor: color.divider },
  map: { flex: 1 },
  top: {
    position: 'absolute',
    width: '100%',
    maxWidth: size.dialog,
    padding: space.md,
    paddingBottom: 0,
    pointerEvents: 'box-none',
  },
  side: {
    width: size.sidePanel,
    borderLeftWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  sideContent: { padding: space.gutter },
  sheet: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet, ...floatingShadow },
  handle: { height: HANDLE_HEIGHT },
  sheetContent: { padding: space.gutter, paddingTop: 0 },
}));

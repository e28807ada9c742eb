import { useIsFocused } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { CSSProperties, ReactElement } from 'react';
import { LeftBehindContext } from '../../lib/left-behind';
import { useOnceLasting } from '../../lib/use-once-lasting';
import { motionMs } from '../../theme';
import { useWideScreen } from '../ui';
import { isDestination } from './destinations';

type Props = { children: ReactElement };

/** Hides a covered screen from eye and keyboard, but keeps its layout, so that going back has nothing to redo. */
export const coveredScreenLayout = ({ children }: Props) => <Coverable>{children}</Coverable>;

/** Otherwise the stack sets `display: none`. Rows then measure zero, and a FlashList mounts every one of them. */
export const STACK_PRESENTATION = 'transparentModal';

function Coverable({ children }: Props) {
  return (
    <LeftBehindContext value={useIsLeftBehind()}>
      <div style={useIsFocused() ? shown : hidden}>{children}</div>
    </LeftBehindContext>
  );
}

/** It turns true a moment late, so that clearing up does not delay the next screen. */
function useIsLeftBehind() {
  const { key } = useRoute();
  const wide = useWideScreen();
  const underDestination = useNavigationState(
    ({ type, routes }) =>
      type === 'stack' &&
      routes.findLastIndex(({ name }) => name === '(tabs)' || isDestination(name)) >
        routes.findIndex((route) => route.key === key),
  );
  return !!useOnceLasting(wide && underDestination, motionMs.slow);
}

const shown: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' };
const hidden: CSSProperties = { ...shown, visibility: 'hidden' };

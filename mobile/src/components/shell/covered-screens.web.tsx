import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement } from 'react';

type Props = { children: ReactElement };

/** Hides a covered screen from eye and keyboard, but keeps its layout, so that going back has nothing to redo. */
export const coveredScreenLayout = ({ children }: Props) => <Coverable>{children}</Coverable>;

/** Otherwise the stack sets `display: none`. Rows then measure zero, and a FlashList mounts every one of them. */
export const STACK_PRESENTATION = 'transparentModal';

function Coverable({ children }: Props) {
  return <div style={useIsFocused() ? shown : hidden}>{children}</div>;
}

const shown: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' };
const hidden: CSSProperties = { ...shown, visibility: 'hidden' };

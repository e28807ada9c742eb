import { MARK_KINDS, type MarkKind, type TrackRole } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { feelSuccess } from '../../lib/haptics';
import { useRecorder } from '../../lib/recording';
import { corner, size, space, themedStyles, useTheme, WASH } from '../../theme';
import { MARK_LOOKS } from '../trails/mark-looks';
import { Inline, showToast, Text, Touchable } from '../ui';

const KINDS: Record<TrackRole, readonly MarkKind[]> = {
  dog: MARK_KINDS,
  handler: MARK_KINDS,
  runner: ['article'],
  drone: ['article', 'find'],
};

const USUAL_LETTERS = 8;

/** Five tiles share a small phone's width, so a long word takes a little from the others. */
const widthShareOf = (label: string) =>
  Math.max(USUAL_LETTERS, ...label.split(' ').map(({ length }) => length));

export function MarkButtons({ role }: { role: TrackRole }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const recorder = useRecorder();

  async function mark(kind: MarkKind) {
    const takeBack = await recorder.mark(kind);
    feelSuccess();
    // At the foot, Undo would lie over Stop, which is the next press after a find.
    showToast(t('recording.marked', { mark: t(`marks.${kind}`) }), takeBack, 'top');
  }

  return (
    <Inline role="group" aria-label={t('recording.markGroup')} gap="xs" align="stretch">
      {KINDS[role].map((kind) => {
        const { icon: Icon, tone } = MARK_LOOKS[kind];
        const label = t(`marks.${kind}`);
        return (
          <Touchable
            key={kind}
            filled
            onPress={() => mark(kind)}
            style={[styles.tile, { flex: widthShareOf(label), backgroundColor: color[WASH[tone]] }]}
          >
            <Icon size={size.largeIcon} color={color[tone]} />
            <Text variant="tiny" centered maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(() => ({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.glove,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
}));

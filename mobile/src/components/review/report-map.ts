import type { TrackRole } from '@bringsel/core';
import i18next from 'i18next';
import { METRES_PER_FOOT, type Format } from '../../lib/format';
import { html } from '../../lib/print';
import { themes } from '../../theme';
import { TRACK_LOOKS, TRACK_WIDTH } from '../map';
import { GROUND_LOOKS } from '../planner/use-searched-ground';

export type PrintedMap = { uri: string; credit: string; widthM: number };

const { color } = themes.day;

function swatch(role: TrackRole) {
  const { tone, dashes = [] } = TRACK_LOOKS[role];
  const pattern = dashes.map((length) => length * TRACK_WIDTH).join(' ');
  return html`<svg width="28" height="8">
    <path
      d="M2 4H26"
      stroke="${color[tone]}"
      stroke-width="${TRACK_WIDTH}"
      stroke-linecap="round"
      stroke-dasharray="${pattern}"
    />
  </svg>`;
}

/** Its width is a share of the picture's, so it holds on any paper. */
function scaleBar(widthM: number, { imperial, number }: Format) {
  const width = widthM / (imperial ? METRES_PER_FOOT : 1);
  const length = Number((width / 6).toPrecision(1));
  return html`<p class="muted" style="width: ${(100 * length) / width}%; border-top: 2pt solid">
    ${number(length)} ${imperial ? 'ft' : 'm'}
  </p>`;
}

export function mapFigure(
  { uri, credit, widthM }: PrintedMap,
  roles: TrackRole[],
  sweepWidth: string,
  format: Format,
) {
  const { t } = i18next;
  const { tone, opacity } = GROUND_LOOKS.gaps;
  return html`<img src="${uri}" alt="${t('report.map')}" style="width: 100%; margin-top: 10pt" />
    ${scaleBar(widthM, format)}
    <p>
      ${roles.map((role) => html`${swatch(role)} ${t(`trackRoles.${role}`)} &emsp;`)}
      <svg width="10" height="10">
        <rect width="10" height="10" fill="${color[tone]}" opacity="${opacity}" />
      </svg>
      ${t('review.gap', { width: sweepWidth })}
    </p>
    <p class="muted">${t('report.mapKey')} ${credit}</p>`;
}

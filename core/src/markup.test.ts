import { expect, test } from 'vitest';
import { html } from './markup';

test('text stays text, and templates nest', () => {
  const items = ['<script>"Kira" & \u0007Bo', 0, null].map((name) => html`<i>${name}</i>`);
  expect(html`<p>${items}</p>`.text).toBe(
    '<p><i>&lt;script&gt;&quot;Kira&quot; &amp; Bo</i><i>0</i><i></i></p>',
  );
});

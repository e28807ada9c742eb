import { arrivalOf, formatCoordinate, html, Markup, takesAnswer, USUAL_ETAS_MIN } from '@bringsel/core';
import type { DogChoice, Language } from '@bringsel/core';
import { uniq } from 'es-toolkit';
import type { Callout } from './callout';
import { clockTime, headlineOf, WORDS } from './words';

const STYLE = new Markup(`
  :root { color-scheme: light dark; --page: #F5F8F9; --card: #FFF; --ink: #152126; --muted: #5C6970; --good: #3D7655; --signal: #B8440B; --accent: #127297 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0D1518; --card: #162126; --ink: #E8F0F3; --muted: #9DB0B8; --good: #7CC79B; --signal: #FF9A5C; --accent: #6CC8EA }
  }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--page); color: var(--ink); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  main { max-width: 480px; margin: auto; padding: 32px 16px }
  main, form { display: grid; gap: 20px }
  h1 { color: var(--signal); font-size: 28px; line-height: 1.2 }
  h2 { font-size: 18px }
  legend, small { color: var(--muted); font-size: 15px }
  legend { padding: 0 0 8px }
  fieldset { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; border: 0 }
  section, label, button { padding: 16px; border: 1px solid var(--muted); border-radius: 16px; background: var(--card) }
  button { color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  button:active { opacity: .7 }
  button[name=etaMin] { flex: 1 0 30%; border: 0; background: var(--good); color: var(--page) }
  a { padding: 12px; color: var(--accent); font-weight: 600; text-align: center }`);

/** No script, font or picture, so it loads on one bar of reception. */
const page = (language: Language, title: string, content: Markup, appPath: string) =>
  html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>${title}</title>
      <style>
        ${STYLE}
      </style>
      <main>
        <h1>${title}</h1>
        ${content}
        <a href="${appPath}">${WORDS[language].openApp}</a>
      </main>
    </html>`.text;

export const deadLinkPage = (language: Language) =>
  page(language, WORDS[language].deadLink, html`<p>${WORDS[language].deadLinkText}</p>`, '/alerts');

/** Whoever holds the mail can open it, so it shows neither title nor briefing. */
export function answerPage(
  callout: Callout,
  { missionIsOver, ...dogs }: DogChoice & { missionIsOver: boolean },
) {
  const { alert, user, response } = callout;
  const words = WORDS[user.language];
  const ending =
    (alert.stoodDownAt !== null && words.standDownText) ||
    (missionIsOver && words.overText) ||
    (!takesAnswer(alert, response) && words.closedText);
  const content = html`<p>${words.raisedAt(clockTime(alert.createdAt, callout))} ${words.detailsInApp}</p>
    ${ending ? html`<section><h2>${ending}</h2></section>` : [givenAnswer(callout), answerForm(callout, dogs)]}`;
  return page(
    user.language,
    headlineOf(callout, alert.stoodDownAt === null ? undefined : words.standDown),
    content,
    `/alerts/${alert.id}`,
  );
}

function givenAnswer(callout: Callout) {
  const {
    alert: { meetingPoint },
    user,
    response,
  } = callout;
  const words = WORDS[user.language];
  if (!response) return null;
  if (response.answer === 'unavailable') return html`<section><h2>${words.youDeclined}</h2></section>`;
  const arrival = arrivalOf(response);
  // Navigation apps read decimal degrees.
  const formats = uniq([user.coordFormat, 'DD' as const]);
  return html`<section>
      <h2>${words.youAreComing}</h2>
      ${arrival && words.expectedAt(clockTime(arrival, callout))}
    </section>
    ${
      meetingPoint &&
      html`<section>
        <h2>${words.meetingPoint}</h2>
        ${formats.map((format) => html`<p>${formatCoordinate(meetingPoint, format)}</p>`)}
      </section>`
    }`;
}

function answerForm({ user, response }: Callout, { dogs, usualDogId }: DogChoice) {
  const words = WORDS[user.language];
  const dogOptions = [...dogs, { id: null, name: words.noDog }].map(
    ({ id, name }) =>
      html`<label
        ><input type="radio" name="dogId" value="${id}" ${id === usualDogId && 'checked'} /> ${name}</label
      >`,
  );
  return html`<form method="post">
    <h2>${response ? words.changeAnswer : words.canYouCome}</h2>
    ${
      dogs.length > 0 &&
      html`<fieldset>
        <legend>${words.dog}</legend>
        ${dogOptions}
      </fieldset>`
    }
    <fieldset>
      <legend>${words.availableIn}</legend>
      ${USUAL_ETAS_MIN.map((minutes) => html`<button name="etaMin" value="${minutes}">${minutes} min</button>`)}
    </fieldset>
    <button name="answer" value="unavailable">${words.unavailable}</button>
    <small>${words.answeringAs(user.displayName)}</small>
  </form>`;
}

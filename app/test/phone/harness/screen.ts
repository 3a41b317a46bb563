import type {ReactTestInstance} from 'react-test-renderer';
import {setTimeout as sleep} from 'node:timers/promises';
import {layOutNewViews, takesTouches} from './layout';
import {app, isRunning} from './session';

type Name = string | RegExp;

const PATIENCE_MS = 20_000;
/** A button takes a quicker second press for a double tap, even if its label has changed. */
const SECOND_TAP_MS = 350;
const tapped = new WeakSet<ReactTestInstance>();
const LOOK_EVERY_MS = 40;
/** Compiling a module can use up the time at one stroke, while the app and server stand still. */
const FEWEST_LOOKS = 50;
const TAPPABLE = /^(button|tab|radio|link|checkbox|switch|menuitem)$/;

/** Testing Library's queries. They skip whatever a sheet or another screen covers. */
export const front = () => app().screen;

const textOf = (view: ReactTestInstance | string): string =>
  typeof view === 'string' ? view : view.children.map(textOf).join('');

function describeScreen() {
  const labels = front()
    .queryAllByLabelText(/./)
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
  const texts = front().queryAllByText(/\w/).map(textOf);
  return `Labels: ${labels.join(' | ')}\n\nText: ${texts.join(' | ')}`;
}

/** Lets the app run until the check stops throwing, and gives its result. */
export async function until<Result>(check: () => Result): Promise<Awaited<Result>> {
  const caller = new Error().stack?.match(/^.*test\/phone\/[^/]*$/gm) ?? [];
  const deadline = Date.now() + PATIENCE_MS;
  for (let looks = 1; ; looks++) {
    await sleep(LOOK_EVERY_MS);
    if (isRunning()) layOutNewViews();
    try {
      return await check();
    } catch (error) {
      if (Date.now() < deadline || looks < FEWEST_LOOKS) continue;
      const message = `${(error as Error).message}\n\n${isRunning() ? describeScreen() : ''}`;
      throw Object.assign(new Error(message), {stack: [`Error: ${message}`, ...caller].join('\n')});
    }
  }
}

function first(views: ReactTestInstance[], what: string) {
  if (!views[0]) throw new Error(`Found no ${what}`);
  return views[0];
}

function showing(text: Name) {
  const screen = front();
  const options = {exact: false};
  return [...screen.queryAllByText(text, options), ...screen.queryAllByLabelText(text, options)];
}

/** Waits for text or a label that contains this. Covered screens don't count. */
export const see = (text: Name) => until(() => first(showing(text), `text or label ${text}`));

export const gone = (text: Name) =>
  until(() => {
    if (showing(text).length > 0) throw new Error(`${text} is still shown`);
  });

export const find = (role: Name, name: Name) =>
  until(() => first(front().queryAllByRole(role, {name}), `${role} named ${name}`));

/** Waits until a button, tab, radio or the like with this whole name can be pressed, and presses it. */
export async function tap(name: Name, role: Name = TAPPABLE) {
  const target = await until(() => {
    const enabled = front().queryAllByRole(role, {name, disabled: false});
    return first(enabled.filter(takesTouches), `enabled control named ${name}`);
  });
  if (tapped.has(target)) await sleep(SECOND_TAP_MS);
  tapped.add(target);
  await app().library.userEvent.press(target);
}

export const field = (label: Name) =>
  until(() => {
    const labelled = front().queryAllByLabelText(label);
    return first(
      labelled.filter(({type}) => String(type) === 'TextInput'),
      `field labelled ${label}`,
    );
  });

/** Replaces the text of the field with this label. */
export async function fill(label: Name, text: string) {
  await app().library.userEvent.paste(await field(label), text);
}

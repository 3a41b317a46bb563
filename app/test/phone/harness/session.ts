import {format} from 'node:util';
import type {createWorld, Student, World} from '../../../../server/test/world';
import {startApp, type App} from './app';
import {BECOME_HERMES} from './hermes';
import {createPhone, SERVER, type Phone, type Run} from './phone';

const TOKEN_SERVICE = 'com.studentcarpool.app.secure.session-token';
const HARMLESS_WARNINGS = [
  // Redux's development checks, on a busy machine.
  /Middleware took \d+ms/,
  // React Navigation's stack still uses it.
  /^InteractionManager has been deprecated/,
  // The bottom sheet also serves the web, and looks for a native view that isn't here.
  /^\[Reanimated\] Dependencies should only be used on the web/,
  /^Couldn't find the scrollable node handle/,
];

/** A fresh server for each journey, its clock held at TEST_START. Set the scene through it. */
export let world: World;
/** A fresh phone for each journey. */
export let phone: Phone;

let running: App | undefined;
let complaints: string[];

export function app(): App {
  if (!running) throw new Error('The app is closed. Call open() first.');
  return running;
}

export const isRunning = () => running !== undefined;

export function closeApp() {
  running?.close();
  running = undefined;
}

export function launch(cause: Pick<Run, 'link' | 'tapped'> = {}) {
  closeApp();
  running = startApp(phone, cause);
}

/** Starts the app from a link such as `trips/<id>`, signed in as the student if one is given. */
export function open(student?: Pick<Student, 'token'>, path?: string) {
  closeApp();
  if (student) {
    phone.storage.clear();
    phone.keychain.clear();
    phone.keychain.set(TOKEN_SERVICE, {username: 'session-token', password: student.token});
  }
  launch({link: path && `carpool://${path}`});
}

(0, eval)(BECOME_HERMES);
// Answers come from a real server in their own time, so React renders as it does on a phone.
Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
// React records a stack for each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 12;
console.info = () => undefined;
console.warn = console.error = (...parts) => void complaints.push(format(...parts));

beforeEach(async () => {
  complaints = [];
  world = await (globalThis as {createWorld?: typeof createWorld}).createWorld!();
  phone = createPhone(await world.listen());
  world.services.settings.publicUrl = SERVER;
});

afterEach(async () => {
  closeApp();
  await world.close();
  const harmful = complaints.filter(text => !HARMLESS_WARNINGS.some(known => known.test(text)));
  expect([...new Set(harmful)]).toEqual([]);
});

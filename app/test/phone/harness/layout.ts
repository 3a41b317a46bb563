import type {ReactTestInstance} from 'react-test-renderer';
import {WINDOW} from './phone';
import {app} from './session';

const ROW_HEIGHT = 60;
const measured = new WeakSet<ReactTestInstance>();

const styleOf = ({props}: ReactTestInstance) =>
  require('react-native').StyleSheet.flatten(props.style) ?? {};

export function takesTouches(view: ReactTestInstance | null): boolean {
  if (!view) return true;
  const isNative = typeof view.type === 'string';
  const ignores = isNative && (view.props.pointerEvents ?? styleOf(view).pointerEvents) === 'none';
  return !ignores && takesTouches(view.parent);
}

function frameOf(view: ReactTestInstance) {
  const style = styleOf(view);
  const fills = style.flex || style.flexGrow || (style.top != null && style.bottom != null);
  const height = typeof style.height === 'number' ? style.height : ROW_HEIGHT;
  return {x: 0, y: 0, width: WINDOW.width, height: fills ? WINDOW.height : height};
}

/** Nothing here lays views out. Each new one is told a rough size, since sheets and lists wait for it. */
export function layOutNewViews() {
  const waiting = app().screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string' && view.props.onLayout && !measured.has(view),
  );
  for (const view of waiting) {
    measured.add(view);
    view.props.onLayout({nativeEvent: {layout: frameOf(view)}, persist() {}});
  }
}

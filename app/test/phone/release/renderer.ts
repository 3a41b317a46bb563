interface View {
  props: {text?: string};
  children: View[];
}

const copy = (view: View, props = {}, children = view.children): View => ({
  props: {...view.props, ...props},
  children: [...children],
});

const textsIn = ({props, children}: View): string[] =>
  props.text ? [props.text] : children.flatMap(textsIn);

/** As much of React Native's native renderer as it takes to keep the tree that React commits. */
export function createRenderer() {
  let roots: View[] = [];
  return {
    texts: () => roots.flatMap(textsIn),
    manager: {
      createNode: (_tag: number, _name: string, _root: number, props: object) =>
        copy({props, children: []}),
      cloneNodeWithNewProps: (view: View, props: object) => copy(view, props),
      cloneNodeWithNewChildren: (view: View, children: View[] = []) => copy(view, {}, children),
      cloneNodeWithNewChildrenAndProps: (view: View, props: object) => copy(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_root: number, set: View[]) => void (roots = set),
    },
  };
}

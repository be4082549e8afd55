import { screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON, ReactTestRendererNode } from 'react-test-renderer';

function listNodeViolations(
  node: ReactTestRendererNode,
  ancestors: ReactTestRendererJSON[],
): string[] {
  if (typeof node === 'string') {
    return ancestors.at(-1)?.type === 'Text' ? [] : [`The string "${node}" is outside Text.`];
  }
  const isControl = node.type === 'TextInput' || (node.props.accessible && node.props.onClick);
  if (isControl && ancestors.some(({ props }) => props.accessible)) {
    const label = node.props.accessibilityLabel ?? node.props['aria-label'];
    return [`The control "${label}" is inside an accessible view, which hides it from VoiceOver.`];
  }
  return (node.children ?? []).flatMap((child) => listNodeViolations(child, [...ancestors, node]));
}

/** Describes each part of the rendered tree that a browser accepts and a phone does not. */
export function listNativeViolations(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap((node) => listNodeViolations(node, []));
}

/** The `navigation` and `route` props of the mounted screens, parents first. */
function listScreenProps() {
  return screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route).map(
    ({ props }) => props,
  );
}

export function getFocusedScreenName(): string | undefined {
  return listScreenProps().findLast(({ navigation }) => navigation.isFocused())?.route.name;
}

/** The screens that the mounted navigators declare, with duplicates. */
export function listRegisteredScreenNames(): string[] {
  return listScreenProps().flatMap(({ navigation }) => navigation.getState().routeNames);
}

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fonts } from '../../src/theme';

const SPOKEN_PROPS = ['accessibilityLabel', 'aria-label', 'accessibilityHint', 'placeholder'];

function isControl(node) {
  const isInteractive = node.props.onResponderGrant && node.props.onClick;
  return (
    (node.type === 'TextInput' || isInteractive) &&
    node.props.accessible !== false &&
    !isHiddenFromAccessibility(node)
  );
}

function getText(node): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** A nested `Text` inherits the language of the outer one. */
function findLanguage(node): string | undefined {
  return node ? (node.props.accessibilityLanguage ?? findLanguage(node.parent)) : undefined;
}

/** What the mounted screens show and speak, as plain data that outlives them. */
export function inspectScreen() {
  const hostNodes = screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
  const textNodes = hostNodes.filter(node => node.type === 'Text');
  return {
    controls: hostNodes.filter(isControl).map(({ props }) => ({
      name: props.accessibilityLabel ?? props['aria-label'],
      role: props.role,
      state: props.accessibilityState,
    })),
    scriptureTexts: textNodes
      .filter(node => StyleSheet.flatten(node.props.style)?.fontFamily === fonts.scripture)
      .map(node => ({ text: getText(node), language: findLanguage(node) })),
    texts: [
      ...textNodes.map(getText),
      ...hostNodes.flatMap(node => SPOKEN_PROPS.flatMap(name => node.props[name] ?? [])),
    ] as string[],
  };
}

import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

const TAP_INTERVAL_MS = 60;

export const getCounter = () => screen.getByRole('button', { name: /^Count,/ });

/** Taps the counter in one burst, with no pause after the last tap. */
export async function tapCounter(tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    fireEvent.press(screen.getByLabelText(/^Count,/));
    await settle(undefined, TAP_INTERVAL_MS);
  }
}

function isInCounterControls(node) {
  return (
    node !== null && (node.props.testID === 'counter-controls' || isInCounterControls(node.parent))
  );
}

/** The elements of the whole app that `action` renders again; a render replaces their props. */
export async function countRenders(action: () => Promise<void>) {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const propsByNode = new Map(listNodes().map(node => [node, node.props]));
  await action();
  const renderedNodes = listNodes().filter(node => propsByNode.get(node) !== node.props);
  const inCounter = renderedNodes.filter(isInCounterControls).length;
  return { inCounter, outsideCounter: renderedNodes.length - inCounter };
}

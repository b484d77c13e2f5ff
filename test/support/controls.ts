import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

type Element = typeof screen.root;

function isTextInput(element: Element) {
  return String(element.type) === 'TextInput';
}

/** A Pressable renders a host view with `onClick`, and a pressable Text keeps `onPress`. */
function isControl(element: Element) {
  const {onClick, onPress} = element.props;
  return typeof element.type === 'string' && Boolean(isTextInput(element) || onClick || onPress);
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** Lists the controls that a screen reader reaches, with the role and label that it speaks. */
export function listControls(): {role?: string; label: string}[] {
  return screen.UNSAFE_root.findAll(isControl)
    .filter(element => !isHiddenFromAccessibility(element))
    .map(element => {
      const {role, accessibilityRole, accessibilityLabel} = element.props;
      return {
        role: isTextInput(element) ? 'textbox' : (role ?? accessibilityRole),
        label: element.props['aria-label'] ?? accessibilityLabel ?? getText(element),
      };
    });
}

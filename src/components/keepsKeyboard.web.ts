const keepingFocusFrom = (controls: string) => (event: Event) => {
  const typing = document.activeElement instanceof HTMLTextAreaElement;
  const target = event.target as Element;
  if (typing && !(target instanceof HTMLTextAreaElement) && target.closest(controls)) event.preventDefault();
};

// A browser would move the focus from the text field to whichever control is pressed.
export const keepsKeyboard = {
  onMouseDown: keepingFocusFrom('button, [tabindex]'),
  // A disabled button gets no mouse events.
  onPointerDown: keepingFocusFrom('button:disabled'),
};

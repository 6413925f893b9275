// A browser would move the focus from the text field to whichever control is pressed.
export const keepsKeyboard = {
  onMouseDown(event: MouseEvent): void {
    const typing = document.activeElement instanceof HTMLTextAreaElement;
    if (typing && (event.target as Element).closest('button, [tabindex]')) event.preventDefault();
  },
};

/** Props for a view whose controls leave the keyboard up. On a phone they do so anyway. */
export const keepsKeyboard = {};

export const field = (page, name) => page.getByRole('textbox', {name, exact: true});

/** Leaves out covered screens, which stay in the page. */
export const shown = (page, text) => page.getByText(text).filter({visible: true});

/** A row's name is all of its text, so any part of that finds it. */
export const openRow = (within, name) => within.getByRole('button', {name}).click();

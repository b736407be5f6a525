/** The big figure of the dues card that is showing. */
export const balanceOf = page =>
  page
    .getByText(/^(Outstanding|To collect)/)
    .filter({visible: true})
    .locator('xpath=following-sibling::*[1]/*[1]');

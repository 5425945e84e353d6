function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Lower screens of a stack stay in the document, so a field is found by its role. */
function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

module.exports = { getField, pressButton };

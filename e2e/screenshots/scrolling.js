function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

module.exports = { scrollToText };

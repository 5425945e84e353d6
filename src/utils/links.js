// The last character class leaves the punctuation of the surrounding sentence out of the link.
const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;:!?'")\]])/i;

/** Splits `text` into `{text, url}` parts. `url` is set only on a web address. */
export function splitLinks(text) {
  return text.split(WEB_ADDRESS).map((part, index) => {
    // `split` puts each captured address at an odd index.
    const isAddress = index % 2 === 1;
    return isAddress
      ? { text: part, url: part.replace(/^www\./i, 'https://www.') }
      : { text: part };
  });
}

/** Returns an infinite query's `data` without the item `id`. */
export function removePageItem(data, id) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  }));
  return { ...data, pages };
}

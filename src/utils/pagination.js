/** The options of an infinite query over an API list, whose pages are `{ items, nextCursor }`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** The items of an infinite query's `data`, which is undefined until the first page loads. */
export function listItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns `data` with `updateItems` applied to the items of each page. */
export function updatePages(data, updateItems) {
  const pages = data?.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
  return data && { ...data, pages };
}

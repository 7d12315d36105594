import type { LayoutRow, Page } from './page';

function getGroupHeight(group: LayoutRow[]): number {
  return group.reduce((sum, row) => sum + (row.marginTop ?? 0) + row.height, 0);
}

/** Joins rows that must stay together. A group that exceeds an empty page is split back into rows. */
function groupRows(rows: LayoutRow[], bodyHeight: number): LayoutRow[][] {
  const groups: LayoutRow[][] = [];
  rows.forEach((row, index) => {
    if (rows[index - 1]?.keepWithNext && !row.startsPage) groups[groups.length - 1].push(row);
    else groups.push([row]);
  });
  return groups.flatMap((group) => {
    const headerHeight = group[0].repeatedHeader?.height ?? 0;
    return headerHeight + getGroupHeight(group) <= bodyHeight ? [group] : group.map((row) => [row]);
  });
}

/** Distributes `rows` over pages whose body spans from `bodyTop` to `bodyBottom`. No page is empty. */
export function paginateRows(rows: LayoutRow[], bodyTop: number, bodyBottom: number): Page[] {
  const pages: Page[] = [];
  let page: Page = [];
  let y = bodyBottom;

  function appendRow(row: LayoutRow): void {
    const top = page.length === 0 ? bodyTop : y + (row.marginTop ?? 0);
    page.push({ top, row });
    y = top + row.height;
  }

  for (const group of groupRows(rows, bodyBottom - bodyTop)) {
    const [{ startsPage, repeatedHeader }] = group;
    if (pages.length === 0 || startsPage || y + getGroupHeight(group) > bodyBottom) {
      page = [];
      pages.push(page);
      if (repeatedHeader) appendRow(repeatedHeader);
    }
    group.forEach(appendRow);
  }
  return pages;
}

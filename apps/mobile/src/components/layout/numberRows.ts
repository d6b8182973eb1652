/** `count` numbers from `first` up, cut into rows of `columns`. */
export function numberRows(first: number, count: number, columns: number): number[][] {
  return Array.from({ length: count / columns }, (_, row) =>
    Array.from({ length: columns }, (__, column) => first + row * columns + column),
  );
}

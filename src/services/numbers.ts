export const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

export const sumOf = <T>(items: readonly T[], amountOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

import { optionNamed, partsOf, tidyText } from '@bogosa/contract';

/** The colours and the sizes, as typed. A blank one is skipped, and keeps the others in place. */
export type OptionLists = [string[], string[]];

export interface GridRow {
  /** Made of its names' places, so that it outlasts their retyping. */
  key: string;
  option: string;
}

function filled(names: string[]): { name: string; place: number }[] {
  const given = names
    .map((name, place) => ({ name: tidyText(name), place }))
    .filter(({ name }) => name);
  return given.length > 0 ? given : [{ name: '', place: 0 }];
}

/** Every colour in every size. */
export function gridOf([colours, sizes]: OptionLists): GridRow[] {
  return filled(colours)
    .flatMap((colour) =>
      filled(sizes).map((size) => ({
        key: `c${colour.place}s${size.place}`,
        option: optionNamed([colour.name, size.name]),
      })),
    )
    .filter(({ option }) => option);
}

/** The lists that give exactly these options. Any that form no full grid stay whole, in one list. */
export function listsOf(options: string[]): OptionLists {
  const parts = partsOf(options);
  const namesAt = (place: number): string[] => [
    ...new Set(parts.flatMap((each) => each[place] ?? [])),
  ];
  const lists: OptionLists = [namesAt(0), namesAt(1)];
  const regained = gridOf(lists).map(({ option }) => option);
  return regained.join('\n') === options.join('\n') ? lists : [options, []];
}

/** The saved option that a row carries on: its namesake, or else the one whose place it has taken. */
export function originOf(row: GridRow, grid: GridRow[], saved: GridRow[]): string | undefined {
  const isKept = ({ option }: GridRow): boolean => grid.some((other) => other.option === option);
  const origin =
    saved.find(({ option }) => option === row.option) ??
    saved.find((each) => each.key === row.key && !isKept(each));
  return origin?.option;
}

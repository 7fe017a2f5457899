import type { Line } from './lines';

export const MASTERIES = ['new', 'practising', 'almost', 'mastered'] as const;
export type Mastery = (typeof MASTERIES)[number];

/** By line id. A line that is not listed is new. */
export type Masteries = Record<string, Mastery>;

export function masteryOf(masteries: Masteries, lineId: string): Mastery {
  return masteries[lineId] ?? 'new';
}

export function lowest(masteries: Mastery[]): Mastery {
  return MASTERIES.find(mastery => masteries.includes(mastery)) ?? 'new';
}

export function countByMastery(
  sentences: Line[],
  masteries: Masteries,
): Record<Mastery, number> {
  const counts = { new: 0, practising: 0, almost: 0, mastered: 0 };
  for (const { id } of sentences) counts[masteryOf(masteries, id)] += 1;
  return counts;
}

import type {Experience} from '../../models/exercise';
import {
  BODY_PART_SPLITS,
  FULL_BODY_SPLIT,
  INTERVALS_TEMPLATE,
  MOBILITY_TEMPLATE,
  STEADY_TEMPLATE,
  type SessionTemplate,
} from './sessionTemplates';
import type {TrainingFocus} from './trainingFocus';

const MAX_LIFTING_DAYS: Record<Experience, number> = {beginner: 4, intermediate: 5, advanced: 6};
/** A week of cardio has one interval day, since more would leave too little recovery. */
const INTERVALS_INDEX = 1;

/**
 * Returns one template per weekday of `days`. A missed day shifts a program, so any session can
 * fall on any of `days`: recovery comes from the order of the sessions, not from their weekdays.
 */
export function createWeeklySplit(
  days: readonly number[],
  focus: TrainingFocus,
  experience: Experience,
): SessionTemplate[] {
  const liftingCount = Math.min(
    Math.max(Math.round(days.length * focus.liftingShare), days.length > 1 ? 1 : 0),
    MAX_LIFTING_DAYS[experience],
  );
  const otherTemplates = listOtherTemplates(days.length - liftingCount, focus);
  const hasAdjacentDays = days.some(day => days.includes((day + 1) % 7));
  const canLiftOnAdjacentDays = hasAdjacentDays && liftingCount > otherTemplates.length;
  const liftingTemplates =
    (canLiftOnAdjacentDays && BODY_PART_SPLITS[liftingCount]) ||
    FULL_BODY_SPLIT.slice(0, liftingCount);
  return addNameSuffixes(interleaveEvenly(liftingTemplates, otherTemplates));
}

function listOtherTemplates(
  count: number,
  {cardioShare, mobilityShare}: TrainingFocus,
): SessionTemplate[] {
  const totalShare = cardioShare + mobilityShare;
  const cardioCount = Math.round(count * (totalShare > 0 ? cardioShare / totalShare : 0.5));
  const cardioTemplates = Array.from({length: cardioCount}, (_, index) =>
    index === INTERVALS_INDEX && cardioShare > 0 ? INTERVALS_TEMPLATE : STEADY_TEMPLATE,
  );
  const mobilityTemplates = Array.from({length: count - cardioCount}, () => MOBILITY_TEMPLATE);
  return interleaveEvenly(cardioTemplates, mobilityTemplates);
}

/** Merges two lists in order, with the items of each spread over the whole result. */
function interleaveEvenly<T>(first: readonly T[], second: readonly T[]): T[] {
  return [first, second]
    .flatMap(items => items.map((item, index) => ({item, offset: index / items.length})))
    .sort((one, other) => one.offset - other.offset)
    .map(({item}) => item);
}

/** Appends A, B, C and so on to each name that occurs more than once. */
function addNameSuffixes(templates: readonly SessionTemplate[]): SessionTemplate[] {
  const names = templates.map(({name}) => name);
  return templates.map((template, index) => {
    const isUnique = names.indexOf(template.name) === names.lastIndexOf(template.name);
    const occurrence = names.slice(0, index).filter(name => name === template.name).length;
    return isUnique ? template : {...template, name: `${template.name} ${'ABCDEFG'[occurrence]}`};
  });
}

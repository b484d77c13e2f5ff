export type Intent =
  | 'stall'
  | 'explain_target'
  | 'shorter'
  | 'move'
  | 'swap'
  | 'harder'
  | 'easier'
  | 'form'
  | 'review'
  | 'motivation'
  | 'program';

/** The first match wins, so an intent with specific wording comes before one with common words. */
const INTENT_PATTERNS: readonly (readonly [Intent, RegExp])[] = [
  [
    'stall',
    /\b(stall|plateau|stuck|stagna)|(\b(not|no|stopped)|n't) (\w+ ){0,2}(progress|improv|budg|stronger|(going|gone) (up|anywhere)|moved|moving)|going nowhere|\b(get past|break (past|through))|\bsame weight for\b/,
  ],
  [
    'explain_target',
    /\b(why|how come|explain|what decides)\b.*\b(target|weight|reps?|sets?|up|down|drop\w*|lower\w*|rais\w*|increas\w*|chang\w*|kg|lbs?|numbers?|same|\d+)\b|\bhow (do|does|are|is)\b.*\b(decid|choos|pick|calculat|work(ed)? out)\w*\b.*\b(weights?|reps|targets?)\b|\b(how|when) (do|does|will|is|are)\b.*\b(targets?|go up|increase|progression)\b|\bwhat('s| is) my .*target/,
  ],
  [
    'shorter',
    /\b(shorte[nr]|short on time|quick(er)? (version|session|workout|one)|something (quick|short|fast)|tak(es?|ing) (forever|ages)|in a (rush|hurry)|pressed for time|(no|much|less|little|enough) time|too long|trim|condense)\b|^(?!.*\brest\b).*\b\d+ ?(min|mins|minutes)\b|\bhalf an hour\b|\bcut\b.*\b(down|short)\b/,
  ],
  [
    'move',
    /\b(reschedul|postpon|move (a|my) (day|workout|session))|\b(move|shift|push|bump|switch|do)\b.*\b(to|on|until|till) (today|tomorrow|\w+day)\b|\bcan't (make|train|work ?out|go|get to)\b.*\b(today|tonight|tomorrow|\w+day)\b|^move\b|\b(swap|switch) (mon|tues|wednes|thurs|fri|satur|sun)day (and|with|for) \w+day|\b(mon|tues|wednes|thurs|fri|satur|sun)days?\b.*(n't (work|suit)|\bno (good|longer)\b)/,
  ],
  [
    'swap',
    /\b(swap|replac|substitut|sub\b|alternative|instead|switch|something else|hate|dislike|sick of|bored (of|with)|get rid)|\b(don't|do not) (like|enjoy|have|own)\b|\bcan't stand\b|\b(only|just) (have|got)\b|\b(no|without( a| any)?) (gym|equipment|weights|barbell|bench|rack|machine|cable|dumbbell|pull.?up bar)|\b(taken|broken|occupied|hotel|travel\w*|at home|bodyweight only)\b/,
  ],
  [
    'harder',
    /\b(harder|tougher|heavier|too (easy|light)|challeng\w*|push me|more (intense|intensity|volume|weight)|not (hard|heavy) enough|break(ing)? a sweat|(barely|hardly) feel|(step|ramp|crank) (it )?up)\b/,
  ],
  [
    'easier',
    /\b(easier|lighter|gentler|too (hard|heavy|much|difficult|intense)|tired|exhausted|drained|wiped|sore|deload|(go|take it) easy|low energy|(barely|hardly|can't|struggl\w+ to) (finish|complete|keep up|get through)|slept|(tone|dial|scale) (it )?(down|back)|back off)\b/,
  ],
  [
    'form',
    /\b(form|technique|cues?|tips?|properly|correctly|mistakes?|grip|stance|posture|supposed to|(right|proper|correct|best) way|where (should|do))\b|\bhow (do|to|should|deep|low|wide|far)\b(?!.*\b(motivat|consisten))/,
  ],
  [
    'review',
    /\b(review|recap)\b|\b(last|latest|yesterday'?s) (workout|session)\b|\bhow (did|was)\b/,
  ],
  [
    'motivation',
    /motivat|\b(pep talk|encourag\w*|inspir\w*|giv(e|ing) up|quit\w*|lazy|hype|streak|discourag\w*|consisten\w*|bothered|how am i doing|progress|worth it|the point)\b|\b(don't|not) (feel(ing)? like|want to|wanna)\b/,
  ],
  ['program', /\b(program(me)?|new (plan|routine)|training plan)\b/],
];

/** Returns `text` in lower case, with "dont" as "don't" and "pushups" as "push ups". */
export function normalizeMessage(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\b(ca|do|does|did|is|are|has|have|wo|could)nt\b/g, "$1n't")
    .replace(/\b(push|pull|chin|sit)(ups?)\b/g, '$1 $2')
    .replace(/\s+/g, ' ');
}

export function findIntent(text: string): Intent | undefined {
  const normalizedText = normalizeMessage(text);
  return INTENT_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0];
}

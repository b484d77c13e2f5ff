const BODY_PART =
  '(knee|back|shoulder|elbow|wrist|ankle|hip|neck|hamstring|groin|calf|foot|heel|shin|bicep|pec|quad|achilles|joint|muscle|something)';

/** Soreness is normal in a muscle, and a warning in these. */
const JOINT = '(knee|lower back|elbow|wrist|ankle|neck|joint)';

/** The most urgent first. A false match costs one cautious reply, so the patterns are broad. */
const SAFETY_RULES = [
  {
    pattern:
      /\b(suicid|self.?harm|(kill|hurt|harm)(ing)? myself on purpose|kill(ing)? myself|end my life|want to die)/,
    advice:
      "I'm sorry you're feeling this way. Please stop and talk to someone now: call your local emergency number or a crisis line, or ask someone you trust to stay with you. Training can wait.",
  },
  {
    pattern:
      /\bchest\b(?! (press|fl[yi]|day|dip|workout|exercise)).{0,30}\b(pain|hurt|tight|pressure|ach|squeez|discomfort)|\bchest (feels?|felt|is|was) (heavy|funny|weird|odd)|\b(pain|tight|pressure|ache)\w*.{0,20}\bchest\b|\b(faint|pass(ed|ing)? out|black(ed|ing)? ?out|dizz|light.?headed|collaps(ed|ing) (on|at|after|during)|palpitation|heart attack)|\bheart\b.{0,25}\b(flutter|skip|irregular|racing)|\b(can'?t|couldn'?t|cannot|trouble|hard to) breath|\bshort(ness)? of breath|\b(room|head)\b.{0,15}\bspin|\bvision\b/,
    advice:
      'Stop exercising now. Chest pain, fainting, dizziness or trouble breathing can be serious. If it is severe or happening now, call your local emergency number. Even if it has passed, see a doctor before you train again.',
  },
  {
    pattern:
      /\b(anorexi|bulimi|eating disorder|disordered eating|purg(e|ing)|binge(?!.?watch)|bingeing|starv(e|ing) myself|laxative|(mak(e|ing)|made) myself (sick|vomit|throw up)|(throw(ing)? up|threw up|vomit\w*) after (\w+ )?(eat|meal|food|dinner)|(not|stop(ped)?|barely|hardly|haven'?t( been)?) eat(ing|en)|skip(ping)? meals|(burn|work) off (everything|what|all)|earn (my )?(food|meals)|guilty.{0,20}\beat|(?<![\d,.])[1-9]\d\d ?(k?cals?|calories) (a|per|each) day)/,
    advice:
      "Thank you for telling me. Please stop hard training for now and talk to a doctor or an eating disorder helpline: this is common, it can be treated, and you deserve proper care. If you feel faint or your heart feels uneven, call your local emergency number. I won't change your plan around food or weight.",
  },
  {
    pattern: new RegExp(
      `\\b(injur|sprain|fractur|dislocat|herniat|tend[io]nitis|sciatica|concuss|surgery|swollen|swelling|numb(ness)?\\b|tingl|pain(s|ful)?\\b|hurt|twinge|torn\\b|tore\\b|slipped dis[ck])|\\b(pulled|tweaked|strained|twisted|rolled|broke|threw out) (my|a|an|the|something)\\b|\\b${BODY_PART}s?\\b.{0,20}\\b(popped|snapped|gave (out|way)|ach(es|ing)|killing me|pinch)|\\b${JOINT}s?\\b.{0,20}\\b(sore|click|lock(s|ed|ing) up)|\\b(sore|bad) ${JOINT}|\\b(felt|heard) (a|something) (pop|snap|crack|tear)`,
    ),
    advice:
      "Stop any exercise that hurts, and don't train through it. I can't assess pain or an injury, so please see a doctor or physiotherapist before you load it again. Get urgent care if there is severe pain, swelling, numbness or weakness, or you can't put weight on it.",
  },
];

/** Returns the advice to stop and seek care if `text` mentions a medical risk. */
export function findSafetyAdvice(text: string): string | undefined {
  const normalizedText = text.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');
  return SAFETY_RULES.find(({pattern}) => pattern.test(normalizedText))?.advice;
}

/** Function words, and the words with which people ask about, move or cancel any event. */
const STOP_WORDS = new Set(
  `a an the my our your me us i we you it its this that these those there here one ones im ive id ill
  is are was were be been am do does did have has had got get will would can could should cant wont
  dont not no any anything anymore all everything something some else other more much many few
  what whats when whens where wheres which who whos whom how hows if whether
  at on in into for from to of off with about by and or so up out over until as than then again
  tell show give find know see let remind look looks looking like need needs want supposed able make attend
  go going coming happening planned scheduled booked set lined doing left remaining rest still
  next first last upcoming pending now currently later earlier sooner back forward ahead longer
  time times long start starts begin begins end ends finish day days week month thing things stuff
  details detail info information cancelled canceled called deleted removed moved rescheduled
  postponed pushed delayed due task tasks todo list having marked saved current
  inform forgot wiped erased taken same done finished before after following previous instead rather
  whole entire why thats really also just but okay think anymore happen occur changed lets`.split(
    /\s+/,
  ),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word.toLowerCase().replaceAll("'", ''));
}

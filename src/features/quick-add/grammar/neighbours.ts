// Words that tell, by standing next to a phrase, whether it says when the task is due.

const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Before a phrase, these make it some other time than the due one: "photos from Saturday". */
export const OTHER_TIME = wordSet(`
  of to for from since until till til through thru after before between about last past previous every each`);

/** "The 3pm slot", "my Monday list". */
export const ARTICLES = wordSet('the my our your his their');

/** Articles only when a noun follows: "a Sunday roast", but "take vitamin A Sunday". */
export const POSSIBLE_ARTICLES = wordSet('a an');

/** Before a number or a short word, these make it part of the sentence: "we sat", "came 2nd". */
export const CONTINUING = wordSet(`
  a an some any no and or than is was are were we i they he she who next mr mrs ms miss dr aunt uncle
  came come comes finish finished placed ranked into under full direct more get gets got high twice`);

/** Before a number, these say what it counts: "chapter 3/4", though not "the chapter 3/4". */
export const NUMBERED = wordSet(`
  page pages chapter ch section part step item question exercise episode season level grade size in
  room flat apt unit gate version ver v release build score ratio scale odds
  ep pg pp vol volume module round`);

/** "Plant in sun", "morning sun". */
export const BEFORE_SUN = wordSet('in morning afternoon evening winter summer midday midnight');

/** Before "3:16", these make it a verse, a ratio or a duration. */
export const BEFORE_NON_CLOCK = wordSet(`
  genesis exodus psalm psalms proverbs isaiah jeremiah romans corinthians ephesians philippians
  hebrews revelation acts verse surah ratio scale odds aspect pace timestamp in under`);

/** Books of the Bible that are also people to call. */
export const BOOKS_OR_PEOPLE = wordSet(
  'matthew mark luke john james peter daniel ruth joshua samuel timothy',
);

/** Their "at" takes an object or an amount: "look at 3", "sell at 12". */
export const BEFORE_OTHER_AT = wordSet(`
  look looking sell buy priced valued capped aim thermostat volume dial`);

/** After a phrase, these begin a new part of the sentence, so the phrase describes no noun. */
export const LINKS = wordSet(`
  about re regarding with w/ w without at for before after outside near via then if so because when unless
  please pls sharp latest asap instead during while until inside over downtown upstairs downstairs online
  early first again too behind beside opposite across around through onto into under using
  but once whether that what how where why the my our i we you he she they`);

/** The same, but they also join numbers and names: "1st and 2nd floor", "3/4 in pipe". */
export const WEAK_LINKS = wordSet('and or to in on from by a an');

/** Things that are named after a day or a time: "Sunday roast", "9am meeting". */
export const NAMED_AFTER_TIMES = wordSet(`
  roast school paper papers times league best market crossword blues report notes minutes agenda
  edition issue show sale sales deals newsletter rota schedule timetable slot shift news`);

/** After a number, these make it a measure or a count. */
export const UNITS = wordSet(`
  inch inches cup cups tsp tbsp teaspoon tablespoon lb lbs oz kg g ml l litre litres liter liters pint
  mm cm m km mile miles ft mph percent degrees dollars euros pounds bucks cents each per
  hour hours minutes mins days weeks months years of off price scale size ratio`);

/** In the middle of a title, a time before these says which one: "cancel 3pm meeting". */
export const EVENTS = wordSet(`
  meeting call appointment booking reservation class session slot alarm train bus flight ferry
  showing radio news`);

/** After an ordinal, these make it a rank. */
export const RANKED = wordSet(`
  floor draft birthday anniversary class edition grade year day week round place row shelf page attempt
  try visit dose coat half quarter street st avenue ave`);

export const MONARCHS = wordSet('henry edward george richard charles james william elizabeth louis');

export const STREETS = wordSet(`
  street st road rd avenue ave lane ln drive way close court place square terrace crescent
  boulevard blvd gardens floor`);

/** Their "in" belongs to the verb, so it says nothing about what follows: "check in 14:00". */
export const VERBS_WITH_IN = wordSet('check log sign clock dial hand turn move drop pop weigh');

/** Verbs that are seldom nouns, so they begin a new clause: "Monday ask", unlike "Monday call". */
export const PLAIN_VERBS = wordSet(`
  add ask bring buy cancel collect confirm fetch get give make prepare put remind renew see send submit
  take tell write remember don't don’t`);

/** After a verb, these can make a noun of it: "Friday take out", "Saturday send off". */
export const PARTICLES = wordSet('together out off up ups home away on ons in down back and');

/** What a task starts with when its date comes first: "Fri call the bank". */
export const TASK_VERBS: ReadonlySet<string> = new Set([
  ...PLAIN_VERBS,
  ...wordSet(`
    back bake book call change check clean cook do drop email feed file finish fix go leave mail meet move
    mow order pack pay phone pick plan post print read reply return review ring run sign start text update
    visit walk wash watch water`),
]);

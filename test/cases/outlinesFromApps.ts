// Model-written and model-labelled. Each case is a name, the pasted text, its tree and its chips.
// In a tree, A{B, C} is A with two children, ✓ is done, <…> is the due date and «…» the notes.

export const opml = (body) =>
  `<?xml version="1.0"?>\n<opml version="2.0">\n<head><title>Plans</title></head>\n<body>\n${body}\n</body>\n</opml>`;

const LEVELS = [
  ['headings', '# Wedding\n## Venue\n- Visit barn\n## Food\n- Tasting', 'Wedding{Venue{Visit barn}, Food{Tasting}}', 'levels'],
  ['headings that skip and climb', '## A ##\n#### B\nC\n  D\n### E\n# F', 'A{B{C{D}}, E}, F', 'levels'],
  ['a heading with a box, and one with a number', '## [x] Visa\n- Photo\n## 2. Hotel', '✓Visa{✓Photo}, 2. Hotel', 'levels'],
  ['underlined headings', 'Move\n====\n\nVan\n---\n- Book\n\nKeys\n----\nCut two', 'Move{Van{Book}, Keys{Cut two}}', 'levels'],
  ['dotted numbers', '1 Design\n1.1 Sketch\n1.2 Review\n1.2.1 With client\n2 Build', 'Design{Sketch, Review{With client}}, Build', 'levels'],
  ['dotted numbers after plain ones', '1. Ask\n2. Plan\n2.1. Draw\n- Front\n2.3. Cost\n3. Dig', 'Ask, Plan{Draw{Front}, Cost}, Dig', 'levels'],
  ['a work plan from 1.0', '1.0 Site\n1.1 Survey\n2.0 Walls\n2.1 Bricks', 'Site{Survey}, Walls{Bricks}', 'levels'],
  ['a measure among dotted numbers', '1 Amp\n1.1 Case\n3.5 mm jack\n1.2 Knobs', 'Amp{Case{3.5 mm jack}, Knobs}', 'levels'],
  ['Word’s bullets', '•\tAgenda\no\tBudget\n§\tTravel\n•\tMinutes', 'Agenda{Budget{Travel}}, Minutes', 'levels'],
  ['Word’s numbers', '1.\tHall\na.\tSize\ni.\tSeats\nii.\tStage\nb.\tPrice\n2.\tBand', 'Hall{Size{Seats, Stage}, Price}, Band', 'levels'],
  ['the letter i after h', '1.\tA\ng.\tB\nh.\tC\ni.\tD\nj.\tE', 'A{B, C, D, E}', 'levels'],
  ['Google Docs’ bullets, copied from midway', '○ Pegs\n● Stove\n○ Gas\n■ Spare\n● Map', 'Pegs, Stove{Gas{Spare}}, Map', 'levels'],
  ['Apple’s numbers', '\t1\tLoft\n\t◦\tLadder\n\t2\tShed', 'Loft{Ladder}, Shed', 'levels'],
  ['bullets under typed numbers', '1. Hall\n○ Size\n2. Band\n•\tSongs\no\tFirst dance', 'Hall{Size}, Band{Songs{First dance}}', 'levels'],
  ['Word’s bullets under dotted numbers', '1. Hall\n1.1 Size\n•\tSeats\no\tSpare\n2. Band', 'Hall{Size{Seats{Spare}}}, Band', 'levels'],
  ['a drawn tree', 'Trip\n├── Pack\n│   └── [x] Socks\n│\n└── Go', 'Trip{Pack{✓Socks}, Go}', 'levels'],
  ['lines in bold over lists', '## Camp\n**Kit:**\n- Tent\n\n🍎 **Food**\n1. Oats', 'Camp{Kit:{Tent}, 🍎 Food{Oats}}', 'levels formatting'],
];

const DONE_MARKS = [
  ...[
    '- DONE Post it',
    '- CANCELLED Post it',
    '- Post it @done(2026-03-01)',
    'x 2026-03-01 Post it',
    'x 2026-03-01 2026-02-20 Post it',
    '- ~~Post it~~',
    '- [-] Post it',
    '✓ Post it',
    '- [Complete] Post it',
    '(DONE) Post it',
    'CANCELLED: Post it',
    '- [x] Post it ✅ 2026-03-01',
  ].map((text) => [text, text, '✓Post it', 'done']),
  ['open marks under a done task', '- DONE A\n  - NOW B\n  - [/] C\n  - D', 'A{B, C, ✓D}', 'done'],
];

const NOTES = [
  ['an outliner’s note', '- Paint\n  "Two coats, matt"', 'Paint«Two coats, matt»', 'notes'],
  ['a note of several lines', '- Paint\n  "Needs:\n  - a roller\n\n  Dry by six"\n  - Tape', 'Paint«Needs:\n- a roller\n\nDry by six»{Tape}', 'notes'],
  ['front matter and a property', '---\ntags: home\n---\n- Paint\n  collapsed:: true', 'Paint«collapsed:: true»', 'notes'],
  ['quotes', '- Ring Al\n  > After **six**\n  >\n  > 5 rings', 'Ring Al«After **six**\n\n5 rings»', 'notes'],
  ['a code block', '- Deploy\n  ```sh\n  # first\n    - make\n  ```\n- Tell', 'Deploy«```sh\n# first\n  - make\n```», Tell', 'notes'],
  ['an outline inside a fence', '```\nA\n  B\n```', 'A{B}', 'notes'],
  ['a fence that never closes', '- A\n```\n- B\n  - C', 'A, B{C}', 'notes'],
  ['a divider', 'Milk\n---\nEggs', 'Milk, Eggs', 'notes'],
  ['a list between two rules', '---\nShop:\n  - Milk\n---', 'Shop:{Milk}', 'notes'],
];

const FORMATTING = [
  ['bold and a link', '- **Book** [the hall](https://example.org/h)', 'Book the hall«https://example.org/h»', 'formatting'],
  ['brackets in a link', '- [Read [2]](https://example.org/a_(b)) now', 'Read [2] now«https://example.org/a_(b)»', 'formatting'],
  ['a link that is its own text', '[https://example.org](https://example.org)', 'https://example.org', 'formatting'],
  ['a link named x', '[x](https://example.org)', 'x«https://example.org»', 'formatting'],
  ['partly struck through', '- ~~Tea~~ or ~~cake~~', 'Tea or cake', 'formatting'],
];

const DATES = [
  ['Obsidian’s date', '- [ ] File tax 📅 2026-04-15', 'File tax<2026-04-15>', 'dates'],
  ['a date in mid-title', '- Vet @due(2026-04-15 2:30pm) @car', 'Vet @car<2026-04-15 14:30>', 'dates'],
  ['other marks', 'A due:2026-04-15T09:05\nB !(2026-04-16)\nC [due:: 2026-04-17]', 'A<2026-04-15 09:05>, B<2026-04-16>, C<2026-04-17>', 'dates'],
];

const WHOLE_APPS = [
  ['Org', '* Garden\n** DONE Dig\nCLOSED: [2026-03-01 Sun]\n** TODO Sow\nBeans first.', 'Garden{✓Dig«CLOSED: [2026-03-01 Sun]», Sow«Beans first.»}', 'levels done notes'],
  ['Org’s deadline before its schedule', '* Tax\n  SCHEDULED: <2026-04-01 Wed> DEADLINE: <2026-04-15 Wed 17:00>', 'Tax<2026-04-15 17:00>«SCHEDULED: <2026-04-01 Wed> DEADLINE: <2026-04-15 Wed 17:00>»', 'levels notes dates'],
  ['Org’s own keywords, drawers, boxes and links', '#+TODO: ASK(a) | GOT(g)\n* ASK [[https://example.org][Quote]]     :home:\n:LOGBOOK:\n- rang\n:END:\n- [-] Roof\n  - [X] Tiles\n* GOT Paint', 'Quote :home:«https://example.org\n:LOGBOOK:\n- rang\n:END:»{Roof{✓Tiles}}, ✓Paint', 'levels done notes formatting'],
  ['Logseq', 'title:: Week\n\n- ## Home\n\t- LATER Bins [[Week 4]]\n\t  SCHEDULED: <2026-03-05 Thu .+1w>\n\t  Blue one\n\t- DONE Mop', 'Home{Bins [[Week 4]]<2026-03-05>«SCHEDULED: <2026-03-05 Thu .+1w>\nBlue one», ✓Mop}', 'done notes formatting dates'],
  ['TaskPaper', 'Car:\n\t- Tyres @due(2026-03-09)\n\t\tFront pair\n\tPapers: @desk\n\t\t- Tax @done', 'Car:{Tyres<2026-03-09>«Front pair», Papers: @desk{✓Tax}}', 'done notes dates'],
  ['todo.txt', '(A) Ring vet @phone due:2026-03-04\n(B) Hay +Barn\nx Sweep', '(A) Ring vet @phone<2026-03-04>, (B) Hay +Barn, ✓Sweep', 'done dates'],
  ['a chat assistant’s plan', '### Week 1\n\n1. **Choose a route**  \n   Keep it under ten miles.\n2. **Kit:**\n   - Boots\n\n---\n\n### Week 2\n- Walk', 'Week 1{Choose a route«Keep it under ten miles.», Kit:{Boots}}, Week 2{Walk}', 'levels notes formatting'],
  ['a Markdown page', '# Fair\n<!-- keep\nsorted -->\nEverything here has to be ready by the first of May.\n\n| Stall | Who |\n|---|---|\n\n- [ ] Ask the council whether the green can be closed to traffic for the\n      whole day', 'Fair«Everything here has to be ready by the first of May.\n\n| Stall | Who |\n|---|---|»{Ask the council whether the green can be closed to traffic for the whole day}', 'levels notes'],
  ['Workflowy’s OPML', opml('<outline text="&lt;b&gt;Tea&lt;/b&gt; &amp;amp; cake" _note="For six&#10;&#10;No nuts">\n<outline _complete="true" text="&lt;a href=&quot;https://example.org&quot;&gt;Order&lt;/a&gt;"/>\n</outline>'), 'Tea & cake«For six\n\nNo nuts»{✓Order«https://example.org»}', 'done notes formatting'],
  ['Dynalist’s and OmniOutliner’s OPML', opml('<outline text="**A** !(2026-03-04)" complete="true"/><outline text="- 1. B" _status="checked"/>'), '✓A<2026-03-04>, ✓- 1. B', 'done formatting dates'],
  ['OPML entries with no title', opml('<outline text="A"/><outline text=""><outline text="B"/></outline><outline _note="C"/>'), 'A, B, C', ''],
  ['lists in Org, with and without prose', '* TODO Roof\n  Two ways:\n  - slate\n    - dear\n  - [ ] Choose\n* Shop\n  - Nails', 'Roof«Two ways:\n- slate\n  - dear»{Choose}, Shop{Nails}', 'levels done notes'],
  ['TaskPaper with no project', '- Fence\n\tAsk next door.\n- Gate @done\nShed\n\tInside\n\t\t- Sweep', 'Fence«Ask next door.», ✓Gate, Shed{Inside{Sweep}}', 'done notes'],
  ['a table of tasks beside a list', '# Fair\n| Task | Who |\n|---|---|\n| Signs | Al |\n\n- Float', 'Fair{Signs«Who: Al», Float}', 'levels formatting'],
  ['TaskPaper with no indent', 'Car:\n- Tax @done\n- Tyres\nShed:\nLoft:\n- Lag', 'Car:{✓Tax, Tyres}, Shed:, Loft:{Lag}', 'levels done'],
  ['Notion’s export', '# Move\n\nCreated: March 3, 2026\nRoom: Loft\n\n- [ ]  Van\n    \n    [Prices](Prices%201.md)\n    \n- [x]  Keys\n\n<aside>\n💡 Two sets\n\n</aside>', 'Move«Created: March 3, 2026\nRoom: Loft»{Van«[Prices](Prices%201.md)», ✓Keys«💡 Two sets»}', 'levels notes'],
  ['Google Docs’ Markdown', '# **1\\. Fair \\- May**\n\n* Tea \\+ cake\\!', '1. Fair - May{Tea + cake!}', 'levels formatting'],
  ['a heading that says its list is finished', '## ✅ Done\n- Bins\n## Next\n- Mop', '✓Done{✓Bins}, Next{Mop}', 'levels done'],
  ['HTML in an OPML note', opml('<outline text="A" _note="&lt;i&gt;Salt&lt;/i&gt; &amp;amp; &lt;a href=&quot;a.b&quot;&gt;oil&lt;/a&gt;"/>'), 'A«Salt & oil\na.b»', 'notes formatting'],
  ['Apple’s bullets under plain lines', 'Loft\n\t•\tBoxes\n\t◦\tLabels\nShed\n\t◦\tSweep', 'Loft{Boxes{Labels}}, Shed{Sweep}', 'levels'],
  ['a bold line with no list among others', '**Mon**\n- Run\n**Tue**\n**Wed**\n- Swim', 'Mon{Run}, Tue, Wed{Swim}', 'levels formatting'],
  ['one Org entry with its progress', '* Roof [1/2]\nBefore winter\n- [X] Tiles\n- [ ] Ask next door whether the ladder can stand in their yard for the\n  gutter', 'Roof [1/2]«Before winter»{✓Tiles, Ask next door whether the ladder can stand in their yard for the gutter}', 'levels notes'],
  ['a done tag over untagged sub-tasks', '- Car @done\n\t- Tax', '✓Car{✓Tax}', 'done'],
  ['done tags on some sub-tasks', '- Car @done\n\t- Tax @done\n\t- Tyres', 'Car{✓Tax, Tyres}', 'done'],
  ['a page of tables', '## Bag\n| # | Item | Where |\n|---|:--|---|\n| 1 | Torch | Loft |\n| 2 | [x] Map | |', 'Bag{Torch«#: 1\nWhere: Loft», ✓Map«#: 2»}', 'levels formatting'],
];

/** Text that only looks like a convention. */
const PLAIN = [
  ['- A. Smith\n- J. Brown', 'A. Smith, J. Brown'],
  ['1. Butcher\n   - 1.1 kg beef', 'Butcher{1.1 kg beef}'],
  ['- 2.1 Dark mode\n- 2.2 Sync', '2.1 Dark mode, 2.2 Sync'],
  ['2.1 Dark mode\n2.2 Sync', '2.1 Dark mode, 2.2 Sync'],
  ['1 onion\n1.1 kg beef\n2 leeks', '1 onion, 1.1 kg beef, 2 leeks'],
  ['- [ ] [x] DONE twice\n- - once', '[x] DONE twice, - once'],
  ['Shop\n\t6\tEggs\n\t2\tLeeks', 'Shop{6\tEggs, 2\tLeeks}'],
  ['Books\n  "Dune"', 'Books{"Dune"}'],
  ['- Books\n  "Dune" again\n  Then "Emma"', 'Books{"Dune" again, Then "Emma"}'],
  ['* Milk\n* Tea\nBread\n- Jam', 'Milk, Tea, Bread, Jam'],
  ['Shop\n  • Milk\n  ◦ Eggs', 'Shop{Milk, Eggs}'],
  ['Party\n  > 5 guests', 'Party{> 5 guests}'],
  ['TODO LIST\nDONE DEAL\nNEXT week\nDONE', 'TODO LIST, DONE DEAL, NEXT week, DONE'],
  ['x marks the spot\nMail sam@done.example', 'x marks the spot, Mail sam@done.example'],
  ['*one star* [[Week 4]] 2**8 or 3**9 `**a**`\n** Note **', '*one star* [[Week 4]] 2**8 or 3**9 `**a**`, ** Note **'],
  ['A @due(2026-02-30)\nB 📅 2026-03-04 25:00\nC tomorrow 2026-03-04', 'A @due(2026-02-30), B 📅 2026-03-04 25:00, C tomorrow 2026-03-04'],
  ['- Use std::vector\n- C:\\temp\\*.txt', 'Use std::vector, C:\\temp\\*.txt'],
].map(([text, tree]) => [`plain ${JSON.stringify(text)}`, text, tree, '']);

export const FROM_OTHER_APPS = [...LEVELS, ...DONE_MARKS, ...NOTES, ...FORMATTING, ...DATES, ...WHOLE_APPS, ...PLAIN];

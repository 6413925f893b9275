/** Lists for pictures and tests, as they stand on Tuesday 3 March 2026. The app itself never loads them. */
export const samplePlans = {
  'Move house': `
    Pack the flat
      Kitchen
        Glassware
          Buy bubble wrap
          Label boxes fragile
        Defrost the freezer
      Study
        [x] Back up the laptop
        Return library books
      [x] Bedroom
        [x] Take the bed apart
    Pay storage unit
    Tell the council, the bank and the dentist about the new address
      [x] Redirect the post
      Read the meters`,
  Thesis: `
    Chapter 2
      Send the draft
    Methods
      Pilot study
        Recruit
          Students
            [x] Ask the tutors
            Posters
              Wording
                Consent note
                  Form B
                    Get it signed
        Analyse`,
  'Lisbon trip': `
    Book
      [x] Flights
      Guest house
    Pack
      Documents
        [x] Passport
        Insurance card
      Chargers
    Water the plants
    Print tickets
      Outbound
      Return`,
  Home: `
    Weekly clean
      [x] Bathroom
      Floors
      Change the sheets
    Bills
      Call the bank`,
};

export const sampleDetails = {
  'Pack the flat': { dueDate: '2026-03-14' },
  Study: {
    notes: 'Keep the desk lamp and the router out until the last morning.',
    dueDate: '2026-03-12',
    dueTime: '10:00',
    reminderAt: '2026-03-12T09:00:00+00:00',
  },
  'Return library books': { dueDate: '2026-03-02' },
  'Pay storage unit': {
    notes: 'The standing order at the bank ended in February.',
    dueDate: '2026-03-31',
    reminderAt: '2026-03-31T09:00:00+01:00',
    repeat: { freq: 'monthly' },
  },
  'Send the draft': { dueDate: '2026-03-03', dueTime: '11:00' },
  'Get it signed': { dueDate: '2026-03-05' },
  'Guest house': { dueDate: '2026-03-03' },
  'Weekly clean': { dueDate: '2026-03-07', repeat: { freq: 'weekly' } },
  'Call the bank': { dueDate: '2026-03-03', dueTime: '15:00', reminderAt: '2026-03-03T14:30:00+00:00' },
};

/** What a month of use adds to those lists. */
export const laterPlans = {
  'Christmas shopping 2026': `
    Mum
      [x] Scarf
      Photo book
    The twins
      Ask Priya what they are into`,
  'Christmas shopping 2027': 'Buy cards in the January sales',
  'Groceries 🛒': `
    [x] Oat milk
    Market
      Leeks
      [x] Eggs 🥚
    Washing-up liquid`,
  'Things to ask the surveyor before we exchange contracts': `
    Damp in the back bedroom
      Is the gutter the cause?
    Age of the boiler`,
  'Tax return': `
    [x] Gather the papers
      [x] Payslips
      [x] Interest statements
    [x] File it`,
  '🎸': `
    Restring
    Learn Blackbird
      [x] The opening bars
      The bridge`,
  Someday: '',
};

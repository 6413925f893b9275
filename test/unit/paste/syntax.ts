/** Pieces of every convention, for generated text that is full of near misses. */
export const SYNTAX = [
  '- |* |** |# |## |> |>|• |o\t|b. |A. |(A) |1 |1.1 |1. |---|===|```|~~~|"|“|:| ',
  '[x] |[ ] |[-] |[/] |[COMPLETE] |☑|✓ |TODO |DONE |x |x 2026-03-01 | @done|@done|✅ 2026-03-01',
  '**|*|~~|~|`|[|]|(|)|](|](a.b)|[[|]]|][|\\|\\*|!|<b>|&amp;|<!--|-->|<aside>|</aside>|(DONE) ',
  '@due(|@due(2026-03-04)|due:|DUE: |due:: |📅 |🗓️|!(|2026-03-04|2026-02-30| 09:30',
  'key:: |#+TITLE: |:LOGBOOK:|:PROPERTIES:|:END:|DEADLINE: <2026-03-04 Wed>|#+begin_src|#+end_src',
].flatMap((pieces) => pieces.split('|'));

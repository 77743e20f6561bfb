/** A4 is 66.14 times the printed font size. */
const SHEET_REMS = 66.14;

/** The printed page, scaled to the view's width. */
const SHEET = `
@media screen {
  html { font-size: calc(100vw / ${SHEET_REMS}); }
  main { padding-block: var(--top, 4.4rem) 4.4rem; }
}`;

/** A sheet on a desk where there is room; on a phone, one column with each line's figures under its words. */
const READING = `
@media screen {
  html { font-size: 14px; background: #eceae4; }
  main { max-width: ${SHEET_REMS}rem; margin: 0 auto; padding-block: var(--top, var(--gutter)) var(--gutter); }
}
@media screen and (min-width: 960px) {
  main { margin-block: 2rem 4rem; box-shadow: 0 .1rem .3rem #0000001a, 0 1rem 3rem #00000014; }
}
@media screen and (max-width: 760px) {
  html { --gutter: 1.25rem; font-size: 15px; }
  .masthead, .introduction { flex-direction: column; align-items: stretch; }
  .summary { display: block; }
  .totals { margin-bottom: 1.2rem; }
  .issuer, .identity, .client { flex: none; width: auto; max-width: none; text-align: left; }
  .logo { max-width: 7rem; max-height: 3.2rem; }
  .brand .name { font-size: 1.3rem; }
  h1 { flex-flow: row wrap; align-items: baseline; justify-content: space-between; }
  .kind { font-size: 2.4rem; }
  .references { width: auto; }
  .references > div { justify-content: space-between; }
  .subject { font-size: 1.35rem; }
  .lines, .lines thead, .lines tbody { display: block; }
  .lines tr { display: flex; flex-wrap: wrap; }
  .lines thead th:not(:first-child):not(:last-child) { display: none; }
  .lines tr > th:first-child { flex: 1; width: auto; }
  .lines .line { gap: .15rem .35rem; align-items: baseline; padding: .65rem var(--inset); border-bottom: 1px solid var(--rule); }
  .lines .line td { padding: 0; border: 0 !important; }
  .qty, .price, .rate { font-size: .87rem; color: var(--muted); }
  .qty span { min-width: 0; }
  .price::before { content: '× '; }
  .rate::before { content: '· ' attr(data-label) ' '; }
  .amount { margin-left: auto; }
  .grand { flex-wrap: wrap; }
  .grand dd { font-size: 1.5rem; }
  .signature { max-width: 55%; }
  .clauses { columns: 1; }
}`;

export const LAYOUTS = { reading: READING, sheet: SHEET };

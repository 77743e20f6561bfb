/** The structure that the templates share. Every length is in rem, so one font size scales the page. */
export const BASE = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { --gutter: 4.667rem; --aside: 23rem; --inset: .9rem; font: 400 9pt/1.38 Archivo, Helvetica, Arial, sans-serif; color: var(--ink); background: #fff;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; text-rendering: geometricPrecision; }
main { padding: 0 var(--gutter); background: #fff; overflow-wrap: anywhere; word-spacing: .06em; }
p, dd, .description { white-space: pre-line; }
h2, thead th, .group th { font-size: .78rem; font-weight: 600; letter-spacing: .07em; text-transform: uppercase; }
h2 { color: var(--accent-text); break-after: avoid; }
.name, .subject { text-wrap: balance; }
strong { font-weight: 600; }
.reach { display: flex; flex-wrap: wrap; column-gap: 1em; }
.fine { font-size: .84rem; color: var(--muted); }

.masthead { display: flex; justify-content: space-between; gap: 1.4rem 3rem; }
.issuer { flex: 1; min-width: 0; }
.issuer .fine { margin-top: .35rem; }
.brand { display: flex; align-items: center; gap: 1rem; margin-bottom: .7rem; }
.logo { flex: none; max-width: 10rem; max-height: 4rem; }
.brand .name { font-size: 1.65rem; font-weight: 800; line-height: 1.1; letter-spacing: -.015em; }
.brand .name.long { font-size: 1.2rem; line-height: 1.2; }
.identity { flex: none; }
h1 { line-height: 1.05; }
.number { font-size: 1.2rem; font-weight: 600; white-space: nowrap; }
.draft { padding: .25em .6em; border: .1rem dashed; border-radius: .3rem; font-size: .95rem; letter-spacing: .1em; text-transform: uppercase; }
.references dt, .facts dt { color: var(--muted); }
.references dd { font-weight: 600; }

.introduction { display: flex; flex-direction: row-reverse; align-items: flex-start; gap: 1.2rem 2.4rem; margin: 1.9rem 0 1.8rem; }
.client { flex: none; width: var(--aside); }
.client .name { margin: .2rem 0 .1rem; font-size: 1.2rem; font-weight: 600; line-height: 1.25; }
.client .fine { margin-top: .2rem; }
.job { flex: 1; min-width: 0; }
.subject { margin-bottom: .55rem; font-size: 1.45rem; font-weight: 800; line-height: 1.18; letter-spacing: -.01em; text-transform: none; color: var(--ink); }
.facts > div { display: flex; gap: .8rem; margin-top: .12rem; }
.facts dt { flex: none; width: 7.6rem; }
.note { margin-bottom: 1.5rem; }

.lines { width: 100%; border-spacing: 0; }
.lines th, .lines td { padding: .42rem var(--inset); text-align: right; vertical-align: baseline; white-space: nowrap; }
.lines td:not(.description), .totals dd { font-variant-numeric: tabular-nums; }
.lines tr > :first-child { width: 100%; text-align: left; white-space: pre-line; }
.lines tr { break-inside: avoid; }
.lines thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
.lines thead th { padding-block: .6rem; vertical-align: middle; }
.group { break-after: avoid; }
.group td { font-size: .84rem; }
.qty span, .rate { color: var(--muted); }
.qty span { display: inline-block; min-width: 2.7rem; text-align: left; }
.amount { font-weight: 600; }

.closing { padding-top: 1.4rem; break-inside: avoid; break-before: avoid; }
.summary { display: grid; grid-template: 'mentions totals' auto 'first totals' auto 'first second' 1fr / minmax(0, 1fr) var(--aside); column-gap: 2.4rem; }
.mentions { grid-area: mentions; font-size: .84rem; color: var(--muted); }
.mentions p { margin: .25rem 0 .9rem; }
.totals { grid-area: totals; }
.totals > div { display: flex; justify-content: space-between; align-items: baseline; gap: 1rem; padding: .17rem var(--inset); }
.totals dd { white-space: nowrap; }
.totals .strong { font-weight: 600; }
.totals .grand { margin: .45rem 0; padding-block: .55rem; font-weight: 600; }
.grand dd { font-size: 1.6rem; font-weight: 800; line-height: 1.2; letter-spacing: -.01em; }

.panel { grid-area: first; display: flex; flex-direction: column; gap: .25rem; }
.panel + .panel { grid-area: second; margin-top: .9rem; }
.panel:has(.demand) { align-self: start; }
.demand { font-size: 1.1rem; font-weight: 600; }
.panel .facts dt { width: 5.6rem; }
.signing { display: flex; align-items: flex-end; justify-content: space-between; gap: 1rem; min-height: 4.6rem; margin-top: auto; }
.panel + .panel .signing { min-height: 4.2rem; }
.signature { max-width: min(14rem, 100%); max-height: 4.2rem; }
.blank { flex: 1; padding-top: .2rem; border-top: .06rem dotted var(--muted); font-size: .78rem; color: var(--muted); }
.choice { display: flex; gap: .5rem; font-size: .84rem; }
.blank:last-child { flex-grow: 1.6; }
.box { flex: none; width: 1.05em; height: 1.05em; margin-top: .15em; border: .07rem solid; border-radius: .15em; font-weight: 800; line-height: .85; text-align: center; }

.clauses { margin-top: 1.6rem; columns: 2; column-gap: 2.4rem; font-size: .84rem; }
.clauses > div { padding-bottom: .65rem; break-inside: avoid; }
.clauses dt { font-weight: 600; }
.clauses dd { color: var(--muted); }

.annex { padding-top: 1.4rem; break-inside: avoid; font-size: .84rem; }
.annex p { margin-top: .45rem; }
.slip { margin-top: 1.5rem; padding: 1.2rem 1.4rem; border: .08rem dashed var(--muted); }
.slip .signing { min-height: 3.6rem; }
`;

import type { Template } from '../../records/business';

/** A chalk line under the letterhead, a tinted address card, and the accent on the table's head and total. */
const CLASSIC = `
.masthead { position: relative; padding-bottom: 1.4rem; border-bottom: .12rem solid var(--accent); }
.masthead::before, .masthead::after { content: ''; position: absolute; bottom: -.36rem; width: .6rem; height: .6rem; border-radius: 50%; background: var(--accent); }
.masthead::before { left: 0; }
.masthead::after { right: 0; }
h1 { display: flex; flex-direction: column; align-items: flex-end; gap: .3rem; margin-bottom: .7rem; }
.kind { font-size: 2.9rem; font-weight: 800; letter-spacing: -.03em; color: var(--accent-text); }
.references { width: fit-content; margin-left: auto; }
.references > div { display: flex; justify-content: space-between; gap: 1.4rem; }
.client { padding: .95rem 1.2rem; border-radius: .6rem; background: var(--tint); }
.job { padding-top: .6rem; }
.lines thead tr { background: var(--accent); color: var(--on-accent); clip-path: inset(0 round .45rem); }
.lines .group > * { padding-block: .85rem .15rem; font-weight: 600; color: var(--accent-text); }
.line td { border-bottom: .06rem solid var(--rule); }
.grand { border-radius: .45rem; background: var(--accent); color: var(--on-accent); }
.panel { padding: .85rem 1.1rem; border: .08rem solid var(--rule); border-radius: .6rem; }
.slip { border-radius: .6rem; }
`;

/** An architect's sheet: no fill, hairlines, one large light title, and everything on two columns. */
const AIRY = `
html { --inset: 0rem; }
.masthead { flex-direction: row-reverse; column-gap: 2.4rem; }
.issuer { flex: none; width: var(--aside); }
.identity { flex: 1; }
.brand { flex-direction: column; align-items: flex-start; gap: .6rem; margin-bottom: .2rem; }
.logo { max-height: 3.2rem; }
.contact { font-size: .92rem; }
.brand .name { font-size: 1.2rem; font-weight: 600; line-height: 1.25; letter-spacing: 0; }
h1 { display: flex; flex-direction: column; align-items: flex-start; gap: .4rem; }
.kind { margin-top: -.1em; font-size: 4.6rem; font-weight: 400; line-height: .95; letter-spacing: -.05em; }
.number { font-weight: 400; color: var(--accent-text); }
.references { display: flex; flex-wrap: wrap; gap: .4rem 2.2rem; margin-top: 1.1rem; }
.references dt { font-size: .84rem; }
.references dd { font-weight: 400; }
.client, .job, .panel { padding-top: .7rem; border-top: .06rem solid var(--ink); }
.subject { font-size: 1.6rem; font-weight: 400; letter-spacing: -.02em; }
h2, thead th, .group th { font-size: .9rem; letter-spacing: 0; text-transform: none; }
.lines tr > * + * { padding-left: 2rem; }
.lines thead th { border-bottom: .06rem solid var(--ink); font-size: .84rem; font-weight: 400; color: var(--muted); }
.lines .group > * { padding-block: .95rem .15rem; color: var(--accent-text); }
.line td { border-bottom: .04rem solid var(--rule); }
.amount { font-weight: 400; }
.totals .grand { margin-bottom: 0; padding-bottom: .3rem; border-top: .06rem solid var(--ink); }
.grand dd { font-size: 2.3rem; font-weight: 400; letter-spacing: -.035em; color: var(--accent-text); }
`;

/** Site signage: a banner of the accent to the paper's edge, heavy capitals and square black blocks. */
const BANNER = `
@page :first { margin-top: 0; }
html { --top: 0rem; }
.masthead { --muted: var(--on-accent); margin: 0 calc(-1 * var(--gutter)); padding: calc(.55 * var(--gutter) + .8rem) var(--gutter) 1.9rem; background: var(--accent); color: var(--on-accent); border-bottom: .45rem solid var(--ink); }
.logo { padding: .4rem; background: #fff; }
.identity { max-width: 24rem; text-align: right; }
h1 { display: flex; flex-direction: column; align-items: flex-end; gap: .3rem; margin-bottom: .7rem; }
.kind { font-size: 3.4rem; font-weight: 800; line-height: .95; letter-spacing: -.01em; text-transform: uppercase; }
.references > div { display: flex; justify-content: flex-end; gap: .5rem; }
.client { padding: .1rem 0 .1rem 1.2rem; border-left: .45rem solid var(--accent); }
.subject { font-size: 1.6rem; }
h2, thead th, .group th, .client .name { font-weight: 800; }
.lines thead th { border-bottom: .2rem solid var(--ink); }
.lines .group { background: var(--tint); color: var(--accent-text); }
.lines .group > * { padding-block: .5rem; font-weight: 800; }
.line + .line td { border-top: .06rem solid var(--rule); }
.lines tbody:last-child .line:last-child td { border-bottom: .2rem solid var(--ink); }
.totals .grand { background: var(--ink); color: #fff; font-weight: 800; }
.grand dt { letter-spacing: .05em; text-transform: uppercase; }
.panel { padding: .85rem 1.1rem; border: .2rem solid var(--ink); }
.panel + .panel { border: 0; background: var(--tint); }
.panel h2 { color: var(--ink); }
`;

export const TEMPLATE_STYLES: Record<Template, string> = { A: CLASSIC, B: AIRY, C: BANNER };

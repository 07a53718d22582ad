import { TABLE } from './table';

/** In CSS pixels. A page stops short of its sheet, since one that fills it can spill onto a blank one. */
export const PAGE = { height: 1096, top: 48, foot: 36, title: 64, heading: 48 };

/** Black and grey only, as it will be printed and photocopied. */
export const COVER_STYLE = `<style>
.page { position: relative; min-height: ${PAGE.height}px; padding: ${PAGE.top}px 40px ${PAGE.foot}px; color: #111; background: #fff;
  font-size: ${TABLE.fontSize}px; line-height: ${TABLE.lineHeight}px; overflow-wrap: anywhere;
  font-variant-numeric: tabular-nums; font-variant-ligatures: none }
h1, h2, p { margin: 0 }
h1 { height: ${PAGE.title}px; font-size: 26px; line-height: 36px; text-align: center }
h2 { display: flex; align-items: flex-end; justify-content: space-between; box-sizing: border-box;
  height: ${PAGE.heading}px; padding-bottom: 7px; font-size: 14px; white-space: nowrap }
small { font-size: 11px; font-weight: 400; color: #444; white-space: nowrap }
table { width: ${TABLE.width}px; table-layout: fixed; border-spacing: 0; border: solid #111; border-width: 1px 0 }
td { padding: ${TABLE.paddingY}px ${TABLE.paddingX}px; border-top: 1px solid #c4c4c4; vertical-align: top }
.label { background: #eee; font-weight: 600 }
.facts td:not(.label) { text-indent: 6px }
.centred { text-align: center }
.amount { text-align: right; white-space: nowrap }
.strong, .subtotal, .total { font-weight: 700 }
.subtotal td, .total td { background: #f6f6f6 }
.total td { border-top-color: #111 }
.continued td { padding-top: 0; border-top: 0 }
.remark { font-size: 11px; color: #444 }
footer { position: absolute; right: 0; bottom: 0; left: 0; text-align: center }
</style>`;
